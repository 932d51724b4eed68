import { waitFor } from "@testing-library/react-native";
import { backend, startSchool } from "./app.js";

/** Resolves with a school whose class is live, with a fake MediaMTX and a fake FFmpeg. */
export async function startVideoSchool() {
  const school = await startSchool(backend.createMediaOverrides());
  const session = await backend.startLiveSession(school);
  return { ...school, ...backend.createStreamControls(school, session), session, path: `/sessions/${session.id}` };
}

/** Resolves with a school whose live class has three segments from the teacher's laptop. */
export async function startStreamingSchool() {
  const school = await startVideoSchool();
  await school.publishFromLaptop();
  await school.encodeSegments(3);
  return school;
}

/** Resolves with the phone's WHIP connection once it sends exactly `kinds`. */
export async function findPublisher(device, kinds = ["audio", "video"]) {
  await waitFor(() => expect(device.getPeerConnection("sendonly")?.kinds).toEqual(kinds));
  return device.getPeerConnection("sendonly");
}

export async function findPlayer(device) {
  await waitFor(() => expect(device.getPlayer()?.play).toHaveBeenCalled());
  return device.getPlayer();
}
