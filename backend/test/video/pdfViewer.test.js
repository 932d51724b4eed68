import { test } from "node:test";
import { startTestServer } from "../support/testServer.js";

test("the PDF viewer's page is served without a token", async (testContext) => {
  const server = await startTestServer(testContext);

  await server.api.get("/pdf-viewer/").expect(200, /viewer\.js/);
});
