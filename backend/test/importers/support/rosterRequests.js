export function sendRoster(admin, urlPath, lines) {
  return admin.api.post(urlPath).attach("file", Buffer.from(lines.join("\n")), "roster.csv");
}

export async function importLines(admin, ...lines) {
  return (await sendRoster(admin, "/roster-imports", lines).expect(201)).body;
}

export async function searchUsers(admin, search) {
  return (await admin.api.get("/users").query({ search }).expect(200)).body.items;
}

export async function getUserByName(admin, name) {
  const [{ id }] = await searchUsers(admin, name);
  return (await admin.api.get(`/users/${id}`).expect(200)).body;
}

export const listNames = (rows) => rows.map((row) => row.name);
export const listCodes = (rowMessages) => rowMessages.map(({ rowNumber, code }) => [rowNumber, code]);
