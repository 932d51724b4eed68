import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { fileAdapters } from "../../src/adapters/fileAdapters.js";

const mockTextsByUri = new Map();

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache", document: { toString: () => "file:///documents", list: jest.fn() } },
  UploadType: { MULTIPART: 1 },
  File: class {
    constructor(...segments) {
      this.uri = segments.join("/");
    }
    get name() {
      return this.uri.split("/").at(-1);
    }
    get exists() {
      return mockTextsByUri.has(this.uri);
    }
    write(text) {
      mockTextsByUri.set(this.uri, text);
    }
    delete() {
      if (!mockTextsByUri.delete(this.uri)) {
        throw new Error(`${this.uri} does not exist`);
      }
    }
    async copy(destination) {
      destination.write(mockTextsByUri.get(this.uri));
    }
    async move() {}
    async upload() {}
  },
}));
jest.mock("expo-print", () => ({ printToFileAsync: async () => ({ uri: "file:///cache/Print/3f9c.pdf" }) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { files } = fileAdapters;

test("a stored file is a copy in the document directory", async () => {
  const cacheUri = await files.writeTextFile("picked.txt", "content");

  await files.storeFile(cacheUri, "outbox-1.txt");

  expect(mockTextsByUri.get("file:///documents/outbox-1.txt")).toBe("content");
});

test("deleting a stored file that does not exist succeeds", async () => {
  await expect(files.deleteStoredFile("missing.jpg")).resolves.toBeUndefined();
});

test("deleting one account's stored files keeps those of another", async () => {
  const storedFiles = ["aarav-outbox.jpg", "diya-outbox.jpg"].map((fileName) => new File(Paths.document, fileName));
  storedFiles.forEach((file) => file.write("photo"));
  Paths.document.list.mockReturnValueOnce(storedFiles);

  await files.deleteStoredFiles("aarav-");

  expect(storedFiles.map((file) => file.exists)).toEqual([false, true]);
});

test("upload progress is reported as a fraction", async () => {
  jest
    .spyOn(File.prototype, "upload")
    .mockImplementationOnce(async (_url, options) => options.onProgress({ bytesSent: 50, totalBytes: 200 }));
  const onProgress = jest.fn();

  await files.uploadFile({ uri: "file:///cache/photo.jpg" }, "https://school.example/uploads", { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("a generated PDF is shared under the given file name", async () => {
  await files.shareHtmlAsPdf("<p>Paid</p>", "receipt-1.pdf");

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/receipt-1.pdf", { mimeType: "application/pdf" });
});
