import { File } from "expo-file-system";
import { PixelRatio } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { createViewCaptureAdapter } from "./createViewCaptureAdapter";

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const TEMPORARY_PATH = "/private/var/mobile/Containers/Data/Application/5E1C/tmp/ReactNative/9A7B.png";
const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
const viewRef = { current: {} };

function captureImage() {
  return createViewCaptureAdapter().capturePng(viewRef, { pixelWidth: 1080, pixelHeight: 1350 });
}

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockResolvedValue(TEMPORARY_PATH);
  File.mockImplementation(() => ({ bytes: async () => PNG_BYTES }));
});

test.each([
  { pixelRatio: 2, width: 540, height: 675 },
  { pixelRatio: 3, width: 360, height: 450 },
])("requests $width × $height points at a device scale of $pixelRatio", async ({ pixelRatio, width, height }) => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);

  await captureImage();

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: "png", result: "tmpfile", width, height });
});

test("reads the captured path as a file URI", async () => {
  const bytes = await captureImage();

  expect(File).toHaveBeenCalledWith(`file://${TEMPORARY_PATH}`);
  expect(bytes).toBe(PNG_BYTES);
});

test("releases the temporary file by its path, also when reading fails", async () => {
  File.mockImplementation(() => ({ bytes: () => Promise.reject(new Error("The file could not be opened")) }));

  await expect(captureImage()).rejects.toThrow("could not be opened");

  expect(releaseCapture).toHaveBeenCalledWith(TEMPORARY_PATH);
});

test("rejects when the view cannot be captured", async () => {
  captureRef.mockRejectedValue(new Error("No view found with reactTag: 42"));

  await expect(captureImage()).rejects.toThrow("No view found");
});
