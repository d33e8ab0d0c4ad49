import {
  compareVisitDates,
  formatCalendarDate,
  isFutureVisitDate,
  isValidVisitDate,
  parseVisitDate,
} from "./visitDate";

test("formatCalendarDate returns the local day just after midnight", () => {
  expect(formatCalendarDate(new Date(2024, 2, 1, 0, 30))).toBe("2024-03-01");
});

test.each([
  ["2024-03-09", new Date(2024, 2, 9)],
  ["2024-03", new Date(2024, 2, 1)],
  ["1998", new Date(1998, 0, 1)],
  [null, null],
])("parseVisitDate(%p) returns the local start of its period", (visitDate, expected) => {
  expect(parseVisitDate(visitDate)).toEqual(expected);
});

test.each([null, "1998", "2024-02", "2024-02-29", "2024-12-31"])("isValidVisitDate accepts %p", (value) => {
  expect(isValidVisitDate(value)).toBe(true);
});

test.each([undefined, 1998, "", "98", "2024-13", "2023-02-29", "2024-04-31", "2024-3-1", "2024-03-01T00:00:00Z"])(
  "isValidVisitDate rejects %p",
  (value) => {
    expect(isValidVisitDate(value)).toBe(false);
  },
);

test.each([
  ["2024-03-09", false],
  ["2024-03-10", true],
  ["2024-03", false],
  ["2024-04", true],
  ["2024", false],
  [null, false],
])("isFutureVisitDate(%p) is %p on 9 March 2024", (visitDate, expected) => {
  expect(isFutureVisitDate(visitDate, new Date(2024, 2, 9, 23, 59))).toBe(expected);
});

test("compareVisitDates sorts a partial date at the start of its period and null last", () => {
  const expected = ["1997-12-31", "1998", "1998-01-02", "1998-02", "1998-02-01", null];

  expect([...expected].reverse().sort(compareVisitDates)).toEqual(expected);
});
