function buildRosterRequest({ batch }) {
  const bytes = "Adm No,Name,Father,Father mobile\n007,Om Rao,Vijay Rao,9876500000";
  return { query: { batchId: batch.id }, file: { bytes, name: "roster.csv" } };
}

export const OPERATIONS = [
  { name: "GET /roster-imports/template", allowedUsers: ["admin"] },
  { name: "POST /roster-imports/preview", allowedUsers: ["admin"], buildRequest: buildRosterRequest },
  {
    name: "POST /roster-imports",
    allowedUsers: ["admin"],
    buildRequest: buildRosterRequest,
  },
];
