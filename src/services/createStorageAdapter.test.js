import { createMMKV } from "react-native-mmkv";
import { createStorageAdapter } from "./createStorageAdapter";

// Under Jest, createMMKV returns the library's own in-memory instance and never calls the native module.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV) }));

test("getItem returns the value that setItem stored", async () => {
  const storage = createStorageAdapter();

  await storage.setItem("key", "Cigüeña");

  expect(await storage.getItem("key")).toBe("Cigüeña");
});

test("getItem returns null for a missing key", async () => {
  expect(await createStorageAdapter().getItem("key")).toBeNull();
});

test("getAllKeys leaves out a removed key", async () => {
  const storage = createStorageAdapter();
  await storage.setItem("first", "1");
  await storage.setItem("second", "2");

  await storage.removeItem("first");

  expect(await storage.getAllKeys()).toEqual(["second"]);
});

test("setItem rejects where MMKV throws", async () => {
  await expect(createStorageAdapter().setItem("", "1")).rejects.toThrow("empty key");
});

test("opens the released instance id, with recovery from a wrong checksum", async () => {
  await createStorageAdapter().getAllKeys();

  expect(createMMKV).toHaveBeenLastCalledWith({ id: "lindes", recoveryStrategy: "recover-on-error" });
});

test("a failure to open rejects one read, and the next read opens again", async () => {
  createMMKV.mockImplementationOnce(() => {
    throw new Error("Failed to create MMKV instance!");
  });
  const storage = createStorageAdapter();

  await expect(storage.getAllKeys()).rejects.toThrow("Failed to create MMKV instance!");
  await expect(storage.getAllKeys()).resolves.toEqual([]);
});

describe("compact", () => {
  test("leaves exactly the stored values", async () => {
    const storage = createStorageAdapter();
    await storage.setItem("key", "Cigüeña");

    await storage.compact();

    expect(await storage.getAllKeys()).toEqual(["key"]);
    expect(await storage.getItem("key")).toBe("Cigüeña");
  });

  test("overwrites more bytes than a trimmed file has after its live values", async () => {
    const storage = createStorageAdapter();
    await storage.setItem("key", "a".repeat(100_000));
    const instance = createMMKV.mock.results.at(-1).value;
    const [trim, set] = [jest.spyOn(instance, "trim"), jest.spyOn(instance, "set")];

    await storage.compact();

    expect(trim.mock.invocationCallOrder[0]).toBeLessThan(set.mock.invocationCallOrder[0]);
    expect(set.mock.lastCall[1].length).toBeGreaterThan(instance.byteSize);
  });
});
