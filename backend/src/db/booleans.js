// SQLite stores a boolean as 0 or 1. Database converts parameters by type, and the columns of a row by name.

const BOOLEAN_COLUMN_PATTERN = /^((is|are|was|has|can)[A-Z]|published$)/;

export function listBooleanColumnNames(statement) {
  const columnNames = statement.reader ? statement.columns().map((column) => column.name) : [];
  return columnNames.filter((name) => BOOLEAN_COLUMN_PATTERN.test(name));
}

/** Changes `row` in place. NULL, as from an outer join, becomes false. */
export function decodeBooleans(row, booleanColumnNames) {
  for (const name of booleanColumnNames) {
    row[name] = Boolean(row[name]);
  }
  return row;
}

/** `parameter` is one value or an object of named values. An object is copied only when it holds a boolean. */
export function encodeBooleans(parameter) {
  if (parameter?.constructor !== Object) {
    return typeof parameter === "boolean" ? Number(parameter) : parameter;
  }
  let namedValues = parameter;
  for (const name in parameter) {
    if (typeof parameter[name] === "boolean") {
      namedValues = { ...namedValues, [name]: Number(parameter[name]) };
    }
  }
  return namedValues;
}
