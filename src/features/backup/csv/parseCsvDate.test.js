import { parseCsvDate } from "./parseCsvDate";

test.each([
  "2021-04-03",
  "2021/4/3",
  "20210403",
  "2021-04-03T18:30:00",
  "3/4/2021",
  "03-04-2021",
  "03.04.2021",
  "3/4/21",
  "3/4/2021 0:00:00",
  "3/4/21, 18:30",
  "03-abr-21",
  "3 abr. 2021",
  "3 de Abril de 2021",
  "sábado, 3 de abril de 2021",
  "3rd April 2021",
  "Apr 3, 2021",
  "44289",
])("reads %s as 3 April 2021", (cell) => {
  expect(parseCsvDate(cell)).toBe("2021-04-03");
});

test.each(["2021-09", "9/2021", "09-2021", "sept-21", "sep-21", "septiembre de 2021", "September 2021"])(
  "reads %s as September 2021",
  (cell) => {
    expect(parseCsvDate(cell)).toBe("2021-09");
  },
);

test("reads a two-digit year from 50 as 19xx", () => {
  expect(parseCsvDate("15/8/98")).toBe("1998-08-15");
});

test.each(["", "-", "¿?", "Sin fecha"])("returns null for %j", (cell) => {
  expect(parseCsvDate(cell)).toBeNull();
});

test.each(["31/2/2021", "4/13/2021", "3/4", "03-abr", "April 21", "verano 2019", "2018-2019", "3/4/202", "三"])(
  "returns undefined for %s",
  (cell) => {
    expect(parseCsvDate(cell)).toBeUndefined();
  },
);
