const ATTEMPTS_KEY = "attempts";

// Questions have their own key, so that a choice does not write them again.
const getQuestionsKey = (attemptId) => `attemptQuestions:${attemptId}`;
const getImageFileName = (attemptId, questionId) => `question-${attemptId}-${questionId}`;

/** One account's attempts, questions and question images on the phone. */
export function createAttemptStorage({ storage, httpClient, adapters: { files } }) {
  return {
    readAttempts: async () => (await storage.openRecord(ATTEMPTS_KEY).readValue()) ?? {},
    writeAttempts: (attemptsById) => storage.openRecord(ATTEMPTS_KEY).writeValue(attemptsById),
    readQuestions: (attemptId) => storage.openRecord(getQuestionsKey(attemptId)).readValue(),
    writeQuestions: (attemptId, questions) => storage.openRecord(getQuestionsKey(attemptId)).writeValue(questions),
    getImageUri: (attemptId, questionId) => files.getStoredFileUri(getImageFileName(attemptId, questionId)),

    async downloadImage(attemptId, question) {
      const fileName = getImageFileName(attemptId, question.id);
      await files.storeFile(await httpClient.downloadFile(question.imageUrl, fileName), fileName);
    },

    async deleteQuestions({ id, storedImageQuestionIds }) {
      await storage.openRecord(getQuestionsKey(id)).deleteValue();
      for (const questionId of storedImageQuestionIds) {
        await files.deleteStoredFile(getImageFileName(id, questionId));
      }
    },
  };
}
