import { act } from "@testing-library/react-native";

/**
 * Replaces the WebSocket of `device` with one that reaches no server. It acknowledges `session:*` events by itself; the
 * test replays every other frame.
 */
export function installFakeSocket(device) {
  const sentFrames = [];
  let socket;

  const deliverFrame = (frame) => socket.onmessage?.({ data: JSON.stringify(frame) });

  function recordFrame(frameText) {
    const frame = JSON.parse(frameText);
    sentFrames.push(frame);
    if (frame.type.startsWith("session:")) {
      queueMicrotask(() => deliverFrame({ type: "ack", requestId: frame.requestId, payload: {} }));
    }
  }

  device.adapters.createSocket = () => {
    socket = { send: recordFrame, close() {} };
    queueMicrotask(() => socket.onopen?.());
    return socket;
  };

  return {
    getSentFrames: (type) => sentFrames.filter((frame) => frame.type === type),
    replayFrame: (type, payload) => act(async () => deliverFrame({ type, payload })),
    dropConnection: () => act(async () => socket.onclose({ code: 1006 })),
  };
}
