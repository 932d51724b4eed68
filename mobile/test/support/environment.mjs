// Loads the backend and Node's network clients outside Jest's sandbox, where React Native's mocks do not reach them.

import fs from "node:fs";
import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js";
import { getAdapter } from "axios";
import { WebSocket } from "ws";

const BACKEND_SUPPORT_URL = new URL("../../../backend/test/support/", import.meta.url);

async function importBackendSupport() {
  const fileNames = fs.readdirSync(BACKEND_SUPPORT_URL).filter((fileName) => fileName.endsWith(".js"));
  const modules = await Promise.all(fileNames.map((fileName) => import(new URL(fileName, BACKEND_SUPPORT_URL))));
  return Object.assign({}, ...modules);
}

export default class BackendEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.backend = await importBackendSupport();
    this.global.nodeNetwork = { httpAdapter: getAdapter("http"), WebSocket, fetch, FormData, Blob };
  }
}
