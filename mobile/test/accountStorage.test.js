import { createAccountStorage } from "../src/services/accountStorage.js";
import { createKeyValueStore } from "./support/fakeDevice.js";

const addUnit = (value) => ({ ...value, unit: "cm" });
const doubleLength = (value) => ({ ...value, length: value.length * 2 });

test("an unversioned value goes through every migration", async () => {
  const store = createKeyValueStore();
  await store.setItem("account:u1:ruler", '{"length":15}');

  const value = await createAccountStorage(store, "u1").openRecord("ruler", [addUnit, doubleLength]).readValue();

  expect(value).toEqual({ length: 30, unit: "cm" });
});

test("a versioned value goes through only the later migrations", async () => {
  const storage = createAccountStorage(createKeyValueStore(), "u1");
  await storage.openRecord("ruler", [doubleLength]).writeValue({ length: 15 });

  const value = await storage.openRecord("ruler", [doubleLength, addUnit]).readValue();

  expect(value).toEqual({ length: 15, unit: "cm" });
});

test("a value from a newer release is refused", async () => {
  const storage = createAccountStorage(createKeyValueStore(), "u1");
  await storage.openRecord("ruler", [addUnit]).writeValue({ length: 15 });

  await expect(storage.openRecord("ruler").readValue()).rejects.toThrow("has format version 1");
});

test("a read sees the last of the writes that were not awaited", async () => {
  const record = createAccountStorage(createKeyValueStore(), "u1").openRecord("text");

  ["a", "ab", "abc"].forEach((text) => record.writeValue(text));

  expect(await record.readValue()).toBe("abc");
});

test("listKeySuffixes leaves out another account's keys", async () => {
  const store = createKeyValueStore();
  await createAccountStorage(store, "u1").openRecord("draft:own").writeValue({});
  await createAccountStorage(store, "u2").openRecord("draft:other").writeValue({});

  expect(await createAccountStorage(store, "u1").listKeySuffixes("draft:")).toEqual(["own"]);
});
