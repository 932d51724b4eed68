// The entry point of the child process in importProcess.js. It exits when the server closes the channel.

import { ApiError } from "../errors.js";
import { READERS } from "./readers.js";

process.on("message", async ({ readerName, fileBytes, options }) => {
  try {
    process.send({ result: await READERS[readerName](fileBytes, options) });
  } catch (error) {
    process.send(error instanceof ApiError ? { apiError: { status: error.status, ...error.toJSON() } } : { error });
  }
});
