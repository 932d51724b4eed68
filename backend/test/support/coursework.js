import { DAY_MS } from "@frontbench/shared/time.js";
import { uploadFile, uploadImage } from "./files.js";

/** Uploads a file with a PDF header as `user` and returns its URL. */
export async function uploadPdf(user) {
  return (await uploadFile(user, Buffer.from("%PDF-1.4\n%%EOF\n"), "notes.pdf").expect(201)).body.url;
}

/** Adds a Physics note to `course`, unless `fields` says otherwise. */
export async function addMaterial({ teacher, course }, fields) {
  const material = {
    courseId: course.id,
    subject: "Physics",
    title: "Ohm's law",
    kind: "note",
    noteText: "V = IR",
    ...fields,
  };
  return (await teacher.api.post("/materials", material).expect(201)).body;
}

/** Adds a 10-mark assignment to `batch`, due in one day unless `fields` says otherwise. */
export async function addAssignment({ server, teacher, batch }, fields) {
  const assignment = {
    batchId: batch.id,
    title: "Ray diagrams",
    brief: "Draw the image formed by a convex lens.",
    dueAt: server.clock.getTimestamp(DAY_MS),
    maxMarks: 10,
    ...fields,
  };
  return (await teacher.api.post("/assignments", assignment).expect(201)).body;
}

export async function submitPhoto(student, assignment) {
  const fileUrls = [await uploadImage(student)];
  return (await student.api.post(`/assignments/${assignment.id}/submissions`, { fileUrls }).expect(201)).body;
}

export async function postDoubt(student, fields) {
  const doubt = { subject: "Physics", imageUrl: await uploadImage(student), ...fields };
  return (await student.api.post("/doubts", doubt).expect(201)).body;
}

export async function postAnsweredDoubt({ student, teacher }, fields) {
  const doubt = await postDoubt(student, fields);
  return (await teacher.api.post(`/doubts/${doubt.id}/answer`, { text: "Use the lens formula." }).expect(200)).body;
}
