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
  "44289,75",
  "44289.75",
  "44.289",
  "3/4/2021 18.30",
  "3/4/2021 18h",
  "3/4/2021 a las 18:30",
  "sáb 3 abr 2021",
  "sábado 03.04.21",
  "3 d’abril de 2021",
])("reads %s as 3 April 2021", (cell) => {
  expect(parseCsvDate(cell)).toBe("2021-04-03");
});

test.each([
  "2021-09",
  "9/2021",
  "09-2021",
  "sept-21",
  "sep-21",
  "septiembre de 2021",
  "September 2021",
  "setiembre 2021",
  "setembre 2021",
  "septiembre del 21",
  "sept '21",
])("reads %s as September 2021", (cell) => {
  expect(parseCsvDate(cell)).toBe("2021-09");
});

test("reads a two-digit year from 50 as 19xx", () => {
  expect(parseCsvDate("15/8/98")).toBe("1998-08-15");
});

test.each(["", "-", "¿?", "Sin fecha", "0", "00/01/1900", "30/12/1899", "1900"])("returns null for %j", (cell) => {
  expect(parseCsvDate(cell)).toBeNull();
});

test.each([
  "31/2/2021",
  "4/13/2021",
  "3/4",
  "03-abr",
  "April 21",
  "verano 2019",
  "2018-2019",
  "3/4/202",
  "3-5/2021",
  "<2019",
  "三",
])("returns undefined for %s", (cell) => {
  expect(parseCsvDate(cell)).toBeUndefined();
});

test.each(["2.019", "2019.0", "2019,00", "año 2019"])("reads %s as 2019", (cell) => {
  expect(parseCsvDate(cell)).toBe("2019");
});

test("recovers a year that a spreadsheet formatted as a serial date", () => {
  expect(parseCsvDate("11/07/1905")).toBe("2019");
});
