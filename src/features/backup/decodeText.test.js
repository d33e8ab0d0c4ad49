test("leaves the global TextDecoder, which Expo's fetch and URL use, unchanged", () => {
  const platformDecoder = globalThis.TextDecoder;

  require("./decodeText").decodeText(Uint8Array.of(0xf1));

  expect(globalThis.TextDecoder).toBe(platformDecoder);
});
