export function describeRecording() {
  return { recordingStatus: "none", recordingUrl: null };
}
