export function selectFormulas(database, texList) {
  const rows = database.getRows(
    "SELECT tex, shapes, width, ascent, descent, label FROM formulas WHERE tex IN (SELECT value FROM json_each(?))",
    JSON.stringify(texList),
  );
  return rows.map((row) => ({ ...row, shapes: JSON.parse(row.shapes) }));
}

/** Returns an object that maps each glyph id to its path data. */
export function selectGlyphs(database, glyphIds) {
  const rows = database.getRows(
    "SELECT id, path_data AS pathData FROM formula_glyphs WHERE id IN (SELECT value FROM json_each(?))",
    JSON.stringify(glyphIds),
  );
  return Object.fromEntries(rows.map(({ id, pathData }) => [id, pathData]));
}

export function insertFormulas(database, formulas) {
  for (const formula of formulas) {
    database.runStatement(
      `INSERT OR IGNORE INTO formulas (tex, shapes, width, ascent, descent, label)
       VALUES (:tex, :shapes, :width, :ascent, :descent, :label)`,
      { ...formula, shapes: JSON.stringify(formula.shapes) },
    );
  }
  database.runStatement(
    "INSERT OR IGNORE INTO formula_glyphs (id, path_data) SELECT key, value FROM json_each(?)",
    JSON.stringify(Object.assign({}, ...formulas.map((formula) => formula.glyphs))),
  );
}

/** Returns the id of the unrendered test that closes last, or undefined. */
export function findUnrenderedTestId(database) {
  return database.getValue("SELECT id FROM tests WHERE has_unrendered_formulas = 1 ORDER BY closes_at DESC LIMIT 1");
}

export function markTestRendered(database, testId) {
  database.runStatement("UPDATE tests SET has_unrendered_formulas = 0 WHERE id = ?", testId);
}
