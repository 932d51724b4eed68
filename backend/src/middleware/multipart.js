import { promisify } from "node:util";
import { LIMITS } from "@frontbench/shared/limits.js";
import multer from "multer";
import { ApiError, createFieldError } from "../errors.js";
import { getTemporaryDirectory } from "../storage/uploadedFiles.js";

function toMultipartError(error, maxBytes) {
  if (error.code === "LIMIT_FILE_SIZE") {
    return new ApiError(413, "FILE_TOO_LARGE", `file exceeds the limit of ${maxBytes / 2 ** 20} MB`, { maxBytes });
  }
  // Only file system errors have `syscall`; any other error means that the body is malformed.
  return error.syscall ? error : createFieldError("file", `invalid multipart body: ${error.message}`);
}

function receiveFile(storage, maxBytes) {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const parseMultipart = multer({ storage, limits }).single("file");
  return (request, response, next) => {
    parseMultipart(request, response, (error) => {
      if (error) {
        next(toMultipartError(error, maxBytes));
      } else if (!request.file) {
        next(createFieldError("file", "expected a multipart file part"));
      } else {
        next();
      }
    });
  };
}

/** Returns an async function of (request, response) that streams the `file` part to `request.file.path`. */
export function createUploadReceiver(config) {
  return promisify(receiveFile(multer.diskStorage({ destination: getTemporaryDirectory(config) }), LIMITS.uploadBytes));
}

/** Reads the `file` part into `request.file.buffer`, so that an import file never reaches the disk. */
export function receiveImportFile() {
  return receiveFile(multer.memoryStorage(), LIMITS.importFileBytes);
}
