// What a student has asked and the server has not yet confirmed. Each question is
// {handRaiseId, sessionId, sessionTitle, raise, changes, photoFileName}, and its last three parts are sent in that order.
// A part is null once it is sent. A question that misses its class is still delivered, for a reply afterwards.

import { createStore } from "zustand";
import { refreshResources } from "../services/cacheUpdates.js";
import { isTransientError } from "../services/RequestError.js";
import { createOpenSessionIds } from "./liveClass.store.js";

const NO_PARTS = { raise: null, changes: null, photoFileName: null };

const hasUnsentPart = ({ raise, changes, photoFileName }) => Boolean(raise || changes || photoFileName);

export function createUnsentQuestionsStore(account) {
  const { adapters, userId, storage, httpClient, socketClient, queryClient } = account;
  const record = storage.openRecord("unsentQuestions");
  const sendingIds = new Set();
  const openSessionIds = account.getInstance(createOpenSessionIds);

  const store = createStore(() => ({
    questions: [],
    /** The errors with which the server refused a question, by `handRaiseId`. */
    refusalsById: {},
    hasStorageFailed: false,
    restoration: restoreQuestions(),
    queueParts,
    queuePhoto,
    discardQuestion: (handRaiseId) => updateQuestion(handRaiseId, NO_PARTS),
    sendQuestion,
    sendQuestions,
  }));
  account.unsentWorkCounters.add(() => store.getState().questions.length);

  function findQuestion(handRaiseId) {
    return store.getState().questions.find((question) => question.handRaiseId === handRaiseId);
  }

  function restoreQuestions() {
    return record.readValue().then(
      (storedQuestions) =>
        store.setState(({ questions }) => ({ questions: [...(storedQuestions ?? []), ...questions] })),
      () => store.setState({ hasStorageFailed: true }),
    );
  }

  /** Adds the question if it is new, and removes it once it has no unsent part. */
  function updateQuestion(handRaiseId, fields) {
    const previousQuestion = findQuestion(handRaiseId) ?? { handRaiseId, ...NO_PARTS };
    const question = { ...previousQuestion, ...fields };
    const otherQuestions = store.getState().questions.filter((other) => other !== previousQuestion);
    store.setState({ questions: [...otherQuestions, question].filter(hasUnsentPart) });
    record.writeValue(store.getState().questions).then(
      () => store.setState({ hasStorageFailed: false }),
      () => store.setState({ hasStorageFailed: true }),
    );
    if (previousQuestion.photoFileName && previousQuestion.photoFileName !== question.photoFileName) {
      adapters.files.deleteStoredFile(previousQuestion.photoFileName).catch(console.warn);
    }
  }

  /** Resolves with false when the hand cannot go up. A raise also joins the class, so it needs the class's screen. */
  async function requestRaise({ handRaiseId, sessionId, raise }) {
    if (!openSessionIds.includes(sessionId)) {
      return false;
    }
    try {
      await socketClient.sendRequest("hand:raise", { sessionId, handRaiseId, ...raise }, { requestId: handRaiseId });
      return true;
    } catch (error) {
      if (isTransientError(error)) {
        throw error;
      }
      return false;
    }
  }

  /** Resolves with the part's name, and with the fields that it leaves to be sent as changes. */
  async function sendFirstPart(question) {
    const { handRaiseId, sessionId, raise, changes, photoFileName } = question;
    if (raise) {
      const isUndelivered = !(await requestRaise(question)) && Boolean(raise.questionText || raise.imageUrl);
      return { partName: "raise", remainingFields: isUndelivered ? raise : null };
    }
    if (changes) {
      await httpClient.put(`/sessions/${sessionId}/hands/${handRaiseId}`, changes);
      refreshResources(queryClient, ["hands"]);
      return { partName: "changes" };
    }
    const file = { uri: adapters.files.getStoredFileUri(photoFileName), mimeType: "image/jpeg" };
    return { partName: "photoFileName", remainingFields: { imageUrl: (await httpClient.uploadFile(file)).url } };
  }

  async function sendParts(handRaiseId) {
    for (let question = findQuestion(handRaiseId); question; question = findQuestion(handRaiseId)) {
      const { partName, remainingFields } = await sendFirstPart(question);
      const latestQuestion = findQuestion(handRaiseId);
      // The student may have replaced or discarded the part while it was in transit.
      if (latestQuestion?.[partName] === question[partName]) {
        const changes = remainingFields ? { ...remainingFields, ...latestQuestion.changes } : latestQuestion.changes;
        updateQuestion(handRaiseId, { changes, [partName]: null });
      }
    }
  }

  async function sendQuestion(handRaiseId) {
    // While offline, a raise stays a raise: the student may be back in the class before the network is.
    if (sendingIds.has(handRaiseId) || !socketClient.isConnected) {
      return;
    }
    sendingIds.add(handRaiseId);
    const refusal = await sendParts(handRaiseId).catch((error) => (isTransientError(error) ? undefined : error));
    sendingIds.delete(handRaiseId);
    store.setState(({ refusalsById }) => ({ refusalsById: { ...refusalsById, [handRaiseId]: refusal } }));
  }

  /** A refused question waits for the student's own retry, or for the next start of the app. */
  async function sendQuestions() {
    await store.getState().restoration;
    const { questions, refusalsById } = store.getState();
    questions
      .filter(({ handRaiseId }) => !refusalsById[handRaiseId])
      .forEach(({ handRaiseId }) => sendQuestion(handRaiseId));
  }

  /** `parts` holds any of `raise`, `changes` and `photoFileName`. */
  function queueParts(session, handRaiseId, parts) {
    const changes = parts.changes ? { changes: { ...findQuestion(handRaiseId)?.changes, ...parts.changes } } : {};
    updateQuestion(handRaiseId, { sessionId: session.id, sessionTitle: session.title, ...parts, ...changes });
    sendQuestion(handRaiseId);
  }

  /** Rejects when the photo cannot be stored on the phone. */
  async function queuePhoto(session, handRaiseId, photo) {
    const photoFileName = `${userId}-hand-${adapters.createUuid()}.jpg`;
    await adapters.files.storeFile(photo.uri, photoFileName);
    queueParts(session, handRaiseId, { photoFileName });
  }

  return store;
}
