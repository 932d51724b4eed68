const ATTEMPTS_KEY = "attempts";

// A paper, {questions, formulas}, has its own key, so that a choice does not write it again.
const getPaperKey = (attemptId) => `attemptQuestions:${attemptId}`;

function addImageNamesAndReportState({ storedImageQuestionIds, ...attempt }) {
  const imageEntries = storedImageQuestionIds.map((questionId) => [questionId, `question-${attempt.id}-${questionId}`]);
  return {
    ...attempt,
    imageFileNamesByKey: Object.fromEntries(imageEntries),
    isSubmitSent: attempt.isSubmitRequested,
    lateAnswers: null,
    isReportRefused: false,
  };
}

const ATTEMPTS_MIGRATIONS = [
  (attemptsById) =>
    Object.fromEntries(
      Object.values(attemptsById).map((attempt) => [attempt.id, addImageNamesAndReportState(attempt)]),
    ),
];

const PAPER_MIGRATIONS = [
  (questions) => ({
    questions: questions.map((question) => ({ ...question, kind: "choice", optionImageUrls: [], section: null })),
    formulas: null,
  }),
];

/** Returns `question` with `getUrl({key, url})` in place of each picture's URL. */
export function mapQuestionImages(question, getUrl) {
  return {
    ...question,
    imageUrl: question.imageUrl && getUrl({ key: question.id, url: question.imageUrl }),
    optionImageUrls: question.optionImageUrls.map(
      (url, index) => url && getUrl({ key: `${question.id}-${index}`, url }),
    ),
  };
}

/** Returns the {key, url} of each of the question's pictures. */
export function listQuestionImages(question) {
  const { imageUrl: image, optionImageUrls: optionImages } = mapQuestionImages(question, (keyAndUrl) => keyAndUrl);
  return [image, ...optionImages].filter(Boolean);
}

/** One account's attempts, papers and pictures on the phone. */
export function createAttemptStorage({ userId, storage, httpClient, adapters: { files } }) {
  const attemptsRecord = storage.openRecord(ATTEMPTS_KEY, ATTEMPTS_MIGRATIONS);
  const openPaperRecord = (attemptId) => storage.openRecord(getPaperKey(attemptId), PAPER_MIGRATIONS);
  return {
    readAttempts: async () => (await attemptsRecord.readValue()) ?? {},
    writeAttempts: attemptsRecord.writeValue,
    readPaper: (attemptId) => openPaperRecord(attemptId).readValue(),
    writePaper: (attemptId, paper) => openPaperRecord(attemptId).writeValue(paper),

    /** Resolves with the stored file's name. */
    async downloadImage({ key, url }) {
      const fileName = `${userId}-question-${key}`;
      await files.storeFile(await httpClient.downloadFile(url, fileName), fileName);
      return fileName;
    },

    async deletePaper({ id, imageFileNamesByKey }) {
      await openPaperRecord(id).deleteValue();
      for (const fileName of Object.values(imageFileNamesByKey)) {
        await files.deleteStoredFile(fileName);
      }
    },
  };
}
