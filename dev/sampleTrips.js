// The journeys behind buildCollectorVisits. `stops` are municipality codes. A trip visits the municipalities within
// `radiusKm` of the straight lines between its stops, or the fraction `coverage` of them. `note` goes to its last stop.
export const SAMPLE_TRIPS = [
  { start: "2015-03-14", dayCount: 1, stops: ["28079"], radiusKm: 1, note: "Home. Everything starts here." },
  { start: "2015-05-01", dayCount: 3, stops: ["28079", "45168"], note: "Sunset from the Mirador del Valle." },
  { start: "2015-08-08", dayCount: 9, stops: ["28079", "09018", "09059", "39075"], note: "Rabas by the harbour." },
  { start: "2016-03-19", dayCount: 8, stops: ["45168", "13034", "14021", "41091"], note: "Orange blossom everywhere." },
  { start: "2016-08-06", dayCount: 12, stops: ["39075", "33036", "33024", "33034", "27051"] },
  { start: "2017-04-08", dayCount: 5, stops: ["28079", "16203", "16078", "46213", "46250"] },
  {
    start: "2017-07-22",
    dayCount: 14,
    stops: ["27051", "27028", "15078", "15037"],
    radiusKm: 14,
    note: "End of the Camino. The boots did not survive.",
  },
  {
    start: "2018-05-12",
    dayCount: 7,
    stops: ["41091", "11020", "11035", "29084"],
    radiusKm: 13,
    note: "Walked down to see the bridge from below.",
  },
  { start: "2018-12-26", dayCount: 8, stops: ["38038", "38026", "38001"], radiusKm: 14 },
  { start: "2019-04-13", dayCount: 9, stops: ["28079", "05019", "49275", "32054", "36038"] },
  { start: "2019-09-07", dayCount: 8, stops: ["14021", "18087", "04013"], radiusKm: 8 },
  { start: "2020-08-01", dayCount: 10, stops: ["39020", "48020", "20069", "31201"], radiusKm: 5 },
  {
    start: "2021-06-19",
    dayCount: 9,
    stops: ["19130", "19190", "44216", "12080"],
    note: "The walls appear all at once after the last bend.",
  },
  { start: "2021-10-09", dayCount: 4, stops: ["37274", "10148", "10037", "10008"], radiusKm: 8 },
  { start: "2022-04-09", dayCount: 8, stops: ["46250", "03009", "30030", "30016"] },
  { start: "2022-09-03", dayCount: 7, stops: ["07040", "07061", "07042"], radiusKm: 10 },
  {
    start: "2023-07-15",
    dayCount: 15,
    stops: ["12080", "43148", "08019", "17032"],
    radiusKm: 5,
    note: "Swam before breakfast every day.",
  },
  { start: "2024-02-10", dayCount: 6, stops: ["35024", "35014", "35015"], radiusKm: 10 },
  { start: "2024-10-11", dayCount: 5, stops: ["31201", "22130", "50297", "50094"] },
  { start: "2025-01-03", dayCount: 5, stops: ["35016", "35025"], note: "Above the clouds at Roque Nublo." },
  { start: "2025-09-20", dayCount: 4, stops: ["01059", "26071", "26089"], note: "Harvest week." },
  { start: "2026-08-15", dayCount: 6, stops: ["24089", "24008", "24115"] },
  // Day trips from home, spread over the years.
  { start: "2015-04-04", dayCount: 4190, stops: ["28013", "28079", "40156"], radiusKm: 42, coverage: 0.5 },
];

/** Cantabria, which the collector completes over several summers. */
export const COMPLETED_PROVINCE = { provinceCode: "39", firstYear: 2019, lastYear: 2026 };
