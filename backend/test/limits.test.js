// Exceeds each input limit against the production entry point, whose heap is capped.

import assert from "node:assert/strict";
import { test } from "node:test";
import { zipSync } from "fflate";
import supertest from "supertest";
import { createFakeClock } from "../../dev/fakes/fakeClock.js";
import { startBackendProcess } from "./support/backendProcess.js";
import { createImage } from "./support/files.js";
import { startSchool } from "./support/school.js";
import { buildQuestion, buildTest } from "./support/tests.js";
import { connectTestSocket } from "./support/testSocket.js";

const MEGABYTE = 2 ** 20;

function createClient(url) {
  const postAs = (user, urlPath) => supertest(url).post(urlPath).auth(user.token, { type: "bearer" });
  return {
    postJson: async (user, urlPath, body) => (await postAs(user, urlPath).send(body)).body,
    postFile: async (user, urlPath, bytes) =>
      (await postAs(user, urlPath).attach("file", Buffer.from(bytes), "file")).body,
    /** Sends the frame `count` times at once, and resolves with the payload of the last error. */
    async sendFrames(user, type, payload, count = 1) {
      const client = await connectTestSocket(url, user.token);
      const replies = await Promise.all(Array.from({ length: count }, () => client.sendRequest(type, payload)));
      return replies.findLast((reply) => reply.type === "error").payload;
    },
  };
}

/** Each case is [the input, the text that names its limit, a function that resolves with the error]. */
function listCases(school, { postJson, postFile, sendFrames }) {
  const { admin, teacher, student, parent, course } = school;
  const postQuestions = (questions) => postJson(teacher, "/tests", buildTest(school, { questions }));
  const createNames = (count) => Array.from({ length: count }, (_, index) => `name-${index}`);
  const importCases = (urlPath, user) => [
    [`a 6 MB file at ${urlPath}`, "5 MB", () => postFile(user, urlPath, Buffer.alloc(6 * MEGABYTE))],
    [
      `a million rows at ${urlPath}`,
      "limit of",
      () => postFile(user, urlPath, `Name,Mobile,Question,A,B,Answer\n${"a,b\n".repeat(1e6)}`),
    ],
    [
      `a workbook of 60 MB unpacked at ${urlPath}`,
      "50 MB",
      () => postFile(user, urlPath, zipSync({ "xl/workbook.xml": new Uint8Array(60 * MEGABYTE) }, { level: 1 })),
    ],
  ];
  return [
    ["a 21 MB upload", "20 MB", () => postFile(student, "/uploads", Buffer.alloc(21 * MEGABYTE))],
    [
      "a 56-megapixel image",
      "50 megapixels",
      async () => postFile(student, "/uploads", await createImage({ width: 8000, height: 7000 }).jpeg().toBuffer()),
    ],
    ["a 2 MB JSON body", "1048576 bytes", () => postJson(student, "/doubts", { text: "x".repeat(2 * MEGABYTE) })],
    [
      "a doubt of 1,001 characters",
      "1000",
      () => postJson(student, "/doubts", { subject: "Physics", imageUrl: "/files/a", text: "x".repeat(1001) }),
    ],
    [
      "a hand text of 201 characters",
      "200",
      () => sendFrames(student, "hand:raise", { sessionId: "a", questionText: "x".repeat(201) }),
    ],
    [
      "a message of 4,001 characters",
      "4000",
      () => sendFrames(parent, "message:send", { threadId: "a", text: "x".repeat(4001) }),
    ],
    ["a student's burst of 60 frames", "20 frames", () => sendFrames(student, "connection:ping", {}, 60)],
    ["a teacher's burst of 500 frames", "200 frames", () => sendFrames(teacher, "connection:ping", {}, 500)],
    ["a test of 301 questions", "300", () => postQuestions(createNames(301).map((text) => buildQuestion({ text })))],
    ["a question with 11 options", "10", () => postQuestions([buildQuestion({ options: createNames(11) })])],
    [
      "a batch of 5,001 students",
      "5000",
      () =>
        postJson(admin, "/batches", { name: "A", courseId: course.id, teacherIds: [], studentIds: createNames(5001) }),
    ],
    ...importCases("/roster-imports/preview", admin),
    ...importCases("/question-imports/preview", teacher),
  ];
}

test("input limits under a heap of 128 MB", async (testContext) => {
  // The child process reads the system clock.
  const school = await startSchool(testContext, { usesFileDatabase: true, clock: createFakeClock(Date.now()) });
  const { url } = await startBackendProcess(testContext, school.server, { nodeFlags: ["--max-old-space-size=128"] });

  for (const [inputDescription, limitText, sendInput] of listCases(school, createClient(url))) {
    await testContext.test(`${inputDescription} gets an error that names the limit`, async () => {
      const error = await sendInput();

      assert.match(error.message, new RegExp(`\\b${limitText}\\b`));
    });
  }
});
