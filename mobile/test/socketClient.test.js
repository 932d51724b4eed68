import { SocketClient } from "../src/services/SocketClient.js";

/** Like React Native's WebSocket on Android, it ignores close() until the handshake is complete. */
function createAndroidSocket() {
  return {
    isOpen: false,
    close() {
      this.isOpen = false;
    },
    completeHandshake() {
      this.isOpen = true;
      this.onopen?.();
    },
  };
}

test("a socket that opens after disconnect is closed", () => {
  const socket = createAndroidSocket();
  const client = new SocketClient({ adapters: { serverUrl: "https://school.example", createSocket: () => socket } });
  client.connect();

  client.disconnect();
  socket.completeHandshake();

  expect(socket.isOpen).toBe(false);
});
