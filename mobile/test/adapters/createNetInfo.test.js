import * as NetInfo from "@react-native-community/netinfo";
import { createNetInfo } from "../../src/adapters/createNetInfo.js";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));

const REACHABLE = { isConnected: true, isInternetReachable: true };
const UNREACHABLE = { isConnected: true, isInternetReachable: false };
const DISCONNECTED = { isConnected: false, isInternetReachable: false };

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ ok: true }));
});
afterEach(() => jest.useRealTimers());

function subscribeToStates() {
  const states = [];
  const unsubscribe = createNetInfo("https://school.example").addEventListener((state) => states.push(state));
  return { states, unsubscribe };
}

function emitNativeStates(...states) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  states.forEach((state) => listener(state));
  return jest.advanceTimersByTimeAsync(0);
}

function failNextHealthCheck() {
  fetch.mockRejectedValueOnce(new Error("network request failed"));
}

test("a network that the system reports as reachable causes no request", async () => {
  const { states } = subscribeToStates();

  await emitNativeStates(REACHABLE);

  expect(states).toEqual([REACHABLE]);
  expect(fetch).not.toHaveBeenCalled();
});

test("a network that fails the system's check is reachable when the server answers", async () => {
  const { states } = subscribeToStates();

  await emitNativeStates(UNREACHABLE);

  expect(fetch).toHaveBeenCalledWith("https://school.example/health", expect.anything());
  expect(states).toEqual([REACHABLE]);
});

test("a failed health check is repeated until the server answers", async () => {
  const { states } = subscribeToStates();
  failNextHealthCheck();

  await emitNativeStates(UNREACHABLE);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(states).toEqual([UNREACHABLE, REACHABLE]);
});

test("a health check that completes after the network changed is ignored", async () => {
  const { states } = subscribeToStates();

  await emitNativeStates(UNREACHABLE, DISCONNECTED);

  expect(states).toEqual([DISCONNECTED]);
});

test("unsubscribing stops the health checks", async () => {
  const { unsubscribe } = subscribeToStates();
  failNextHealthCheck();
  await emitNativeStates(UNREACHABLE);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fetch).toHaveBeenCalledTimes(1);
});
