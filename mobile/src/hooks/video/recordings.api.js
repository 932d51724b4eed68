import { SECOND_MS } from "@frontbench/shared/time.js";
import { setCachedData } from "../../services/cacheUpdates.js";
import { useServerQuery } from "../useServerQuery.js";

const PREPARATION_POLL_INTERVAL_MS = 10 * SECOND_MS;

// A session's JSON holds its recording's status, so both are one resource.
const resource = "sessions";
const getRecordingQuery = (sessionId) => ({ resource, path: `/sessions/${sessionId}/recording` });

/** The response is not stored on the phone, because its URL expires. */
export function useRecording(sessionId, { enabled = true } = {}) {
  return useServerQuery({
    ...getRecordingQuery(sessionId),
    enabled,
    isPersisted: false,
    refetchInterval: ({ state }) =>
      state.data?.recordingStatus === "preparing" ? PREPARATION_POLL_INTERVAL_MS : false,
  });
}

function cacheRecording(queryClient, recording, { sessionId }) {
  setCachedData(queryClient, getRecordingQuery(sessionId), recording);
}

/** `file` is a picked video, or null to remove the uploaded one. */
export const ATTACH_RECORDING = {
  resources: [resource],
  sendRequest: async (client, { sessionId, file }) =>
    client.put(getRecordingQuery(sessionId).path, { fileUrl: file && (await client.uploadFile(file)) }),
  updateCache: cacheRecording,
};

export const DELETE_RECORDING = {
  resources: [resource],
  sendRequest: (client, { sessionId }) => client.delete(getRecordingQuery(sessionId).path),
  updateCache: cacheRecording,
};
