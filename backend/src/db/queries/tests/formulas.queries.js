export function selectFormulas(database, texList) {
  return database.getRows(
    "SELECT tex, markup, width, ascent, descent, label FROM formulas WHERE tex IN (SELECT value FROM json_each(?))",
    JSON.stringify(texList),
  );
}

/** Returns an object that maps each glyph id to its path data. */
export function selectGlyphs(database, glyphIds) {
  const rows = database.getRows(
    "SELECT id, path_data AS pathData FROM formula_glyphs WHERE id IN (SELECT value FROM json_each(?))",
    JSON.stringify(glyphIds),
  );
  return Object.fromEntries(rows.map(({ id, pathData }) => [id, pathData]));
}

export function insertFormula(database, { glyphs, ...formula }) {
  database.runStatement(
    `INSERT OR IGNORE INTO formulas (tex, markup, width, ascent, descent, label)
     VALUES (:tex, :markup, :width, :ascent, :descent, :label)`,
    formula,
  );
  for (const [glyphId, pathData] of Object.entries(glyphs)) {
    database.runStatement("INSERT OR IGNORE INTO formula_glyphs (id, path_data) VALUES (?, ?)", glyphId, pathData);
  }
}
