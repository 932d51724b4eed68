import { useNavigation } from "expo-router";
import { useState } from "react";
import { toTestInput } from "../../services/tests/testValues.js";
import { useAccount } from "../useAccount.js";
import { useApiMutation } from "../useApiMutation.js";

/**
 * A mutation that takes {shouldPublish} and sends the `draft` of useTestDraft: photos first, then the test.
 * `uploadProgress` is a fraction from 0 to 1 while photos are uploaded, and null otherwise.
 */
export function useTestSaving(draft) {
  const { adapters, httpClient, queryClient } = useAccount();
  const navigation = useNavigation();
  const [uploadProgress, setUploadProgress] = useState(null);

  /** Each URL is recorded in the draft at once, so that a retry uploads only the remaining photos. */
  async function uploadImages() {
    const pendingQuestions = draft
      .getValues()
      .questions.filter((question) => question.storedImageName && !question.imageUrl);
    for (const [uploadIndex, { storedImageName }] of pendingQuestions.entries()) {
      const onProgress = (fraction) => setUploadProgress((uploadIndex + fraction) / pendingQuestions.length);
      const file = { uri: adapters.files.getStoredFileUri(storedImageName), mimeType: "image/jpeg" };
      onProgress(0);
      const { url } = await httpClient.uploadFile(file, { onProgress });
      const addUrl = (question) =>
        question.storedImageName === storedImageName ? { ...question, imageUrl: url } : question;
      draft.updateValues({ questions: draft.getValues().questions.map(addUrl) });
    }
  }

  async function sendChanges() {
    const sentChanges = draft.getChanges();
    const input = toTestInput(draft.getValues());
    const changedInput = Object.fromEntries(Object.keys(sentChanges).map((field) => [field, input[field]]));
    const test = await (draft.test
      ? httpClient.put(`/tests/${draft.testId}`, changedInput)
      : httpClient.post("/tests", input));
    queryClient.setQueryData([`/tests/${test.id}`, {}], test);
    if (navigation.isFocused()) {
      navigation.setParams({ testId: test.id });
    }
    // An edit made while the request was in flight stays unsaved instead of being lost.
    if (draft.getChanges() === sentChanges) {
      draft.discardChanges();
    }
    return test;
  }

  /** A test is created as a draft and then published, so a lost response can never publish it twice. */
  async function saveTest(_httpClient, { shouldPublish }) {
    await uploadImages().finally(() => setUploadProgress(null));
    const test = draft.getChanges() ? await sendChanges() : draft.test;
    return shouldPublish ? httpClient.post(`/tests/${test.id}/publish`) : test;
  }

  // The editor shows `error` until the next save, in place of the default toast.
  const mutation = useApiMutation(saveTest, { onError: () => {} });
  return { ...mutation, uploadProgress };
}
