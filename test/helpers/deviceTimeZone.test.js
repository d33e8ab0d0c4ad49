import { setDeviceTimeZone } from "./deviceTimeZone";

test("setDeviceTimeZone changes the local time of a Date", () => {
  setDeviceTimeZone("America/Mexico_City");

  expect(new Date("2024-08-31T22:30Z").getHours()).toBe(16);
});
