import { ImageManipulator } from "expo-image-manipulator";
import { compressImage } from "../../src/adapters/compressImage.js";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

/** Makes the next photo `width` by `height`. `unreleasedObjects` holds the native objects that still use memory. */
function mockPhoto(width, height) {
  const unreleasedObjects = new Set();
  const saveAsync = jest.fn(async () => ({ uri: "file:///cache/compressed.jpg" }));

  function createNativeObject(properties) {
    const object = { ...properties, release: () => unreleasedObjects.delete(object) };
    unreleasedObjects.add(object);
    return object;
  }

  const resize = jest.fn().mockReturnThis();
  const renderAsync = async () => createNativeObject({ width, height, saveAsync });
  ImageManipulator.manipulate.mockReturnValueOnce(createNativeObject({ resize, renderAsync }));
  return { resize, saveAsync, unreleasedObjects };
}

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])("a %i by %i photo is resized by its long edge", async (width, height, expectedSize) => {
  const { resize } = mockPhoto(width, height);

  await compressImage("file:///photo.heic");

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test("a photo within the limit is not resized", async () => {
  const { resize } = mockPhoto(1600, 900);

  await compressImage("file:///photo.png");

  expect(resize).not.toHaveBeenCalled();
});

test("the result is a JPEG copy", async () => {
  const { saveAsync } = mockPhoto(800, 600);

  expect(await compressImage("file:///photo.png")).toBe("file:///cache/compressed.jpg");
  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("native memory is released after a save", async () => {
  const { unreleasedObjects } = mockPhoto(4000, 3000);

  await compressImage("file:///photo.jpg");

  expect(unreleasedObjects.size).toBe(0);
});

test("native memory is released after a failed save", async () => {
  const { saveAsync, unreleasedObjects } = mockPhoto(4000, 3000);
  saveAsync.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(compressImage("file:///photo.jpg")).rejects.toThrow("ENOSPC");

  expect(unreleasedObjects.size).toBe(0);
});
