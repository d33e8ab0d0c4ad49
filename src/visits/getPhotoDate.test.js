import { getPhotoDate } from "./getPhotoDate";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

test.each([
  ["Toledo", "45", "2024-09-01"],
  ["Tenerife", "38", "2024-08-31"],
])("2024-08-31T22:30Z in %s (province %s) is %s", (name, provinceCode, expectedDate) => {
  expect(getPhotoDate(Date.parse("2024-08-31T22:30Z"), provinceCode)).toBe(expectedDate);
});

test.each([
  ["28", "Europe/Madrid"],
  ["35", "Atlantic/Canary"],
  ["51", "Africa/Ceuta"],
])("province %s matches %s around every midnight from 1996 to 2036", (provinceCode, timeZone) => {
  const referenceFormat = new Intl.DateTimeFormat("sv-SE", { timeZone });
  const times = [];
  for (let time = Date.parse("1996-01-01T22:30Z"); time < Date.UTC(2037, 0, 1); time += DAY_MS) {
    times.push(time, time + HOUR_MS);
  }

  const mismatches = times.filter((time) => getPhotoDate(time, provinceCode) !== referenceFormat.format(time));

  expect(mismatches).toEqual([]);
});
