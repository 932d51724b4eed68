import sharp from "sharp";

export function createImage({ width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: "white" } });
}

export function uploadFile(user, bytes, fileName) {
  return user.api.post("/uploads").attach("file", bytes, fileName);
}

/** Uploads a small JPEG as `user` and returns its URL. */
export async function uploadImage(user) {
  return (await uploadFile(user, await createImage().jpeg().toBuffer(), "photo.jpg").expect(201)).body.url;
}
