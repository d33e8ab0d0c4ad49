import { shareAsync } from "expo-sharing";
import { createSharingAdapter } from "./createSharingAdapter";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const URI = "file:///cache/exports/backup.json";
const FILE_TYPE = { mimeType: "application/json", uti: "public.json" };

test("shareFile passes the file type under expo-sharing's option names", async () => {
  await createSharingAdapter().shareFile(URI, FILE_TYPE);

  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: "application/json", UTI: "public.json" });
});

test("shareFile rejects when the share sheet cannot open", async () => {
  shareAsync.mockRejectedValue(new Error("You don't have access to the provided file"));

  await expect(createSharingAdapter().shareFile(URI, FILE_TYPE)).rejects.toThrow("access");
});
