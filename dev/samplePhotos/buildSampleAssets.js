const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

// Each stop is [municipalityCode, date, photoCount].
const TRIP_STOPS = [
  ["44009", "2021-04-03", 64],
  ["16078", "2021-04-05", 41],
  ["28107", "2021-10-17", 9],
  ["38015", "2022-02-26", 24],
  ["38026", "2022-02-27", 88],
  ["38023", "2022-03-01", 31],
  ["29084", "2022-08-17", 28],
  ["11034", "2022-08-18", 12],
  ["11019", "2022-08-19", 17],
  ["11039", "2022-08-21", 36],
  ["11035", "2022-08-23", 53],
  ["45168", "2023-03-11", 47],
  ["45053", "2023-03-12", 18],
  ["33036", "2023-07-22", 44],
  ["33012", "2023-07-24", 71],
  ["33021", "2023-07-26", 26],
  ["27051", "2023-07-27", 39],
  ["15078", "2023-07-29", 58],
  ["40194", "2023-12-07", 35],
  ["40156", "2023-12-08", 14],
  ["17019", "2024-07-09", 33],
  ["17032", "2024-07-10", 62],
  ["22017", "2024-07-12", 19],
  ["20069", "2025-04-17", 49],
  ["20036", "2025-04-18", 21],
  ["01031", "2025-04-20", 16],
  ["39076", "2025-08-09", 27],
  ["39024", "2025-08-10", 23],
  ["39055", "2025-08-12", 38],
  ["10037", "2026-05-01", 42],
  ["10195", "2026-05-02", 25],
];

// Municipalities under the route from Madrid to Tenerife, with the time at which the aircraft passes over each.
const FLIGHT_STOPS = [
  ["45165", "2022-02-25T09:14:00Z"],
  ["10087", "2022-02-25T09:20:00Z"],
];

const COASTAL_CODES = ["11035", "17032", "20036", "20069", "27051", "33036", "38015", "39024"];
const HOME_CODE = "28079";
const LISBON = { latitude: 38.7139, longitude: -9.1334 };

/** Returns an asset at the label point of municipalityCode. `time` is an ISO instant. */
export function buildAsset(dataset, { municipalityCode, time, ...overrides }) {
  const creationTime = Date.parse(time);
  return {
    id: `ph://${municipalityCode}-${creationTime}/L0/001`,
    creationTime,
    location: dataset.getMunicipality(municipalityCode).labelPoint,
    municipalityCode,
    isCoastal: COASTAL_CODES.includes(municipalityCode),
    ...overrides,
  };
}

function repeatAsset(firstAsset, count, intervalMs) {
  return Array.from({ length: count }, (_, index) => {
    const creationTime = firstAsset.creationTime + index * intervalMs;
    return { ...firstAsset, id: `ph://${firstAsset.municipalityCode ?? "other"}-${creationTime}/L0/001`, creationTime };
  });
}

/** Returns a library of trips, one flight, everyday photos at home, a weekend abroad and images with no location. */
export function buildSampleAssets(dataset) {
  const homeAsset = buildAsset(dataset, { municipalityCode: HOME_CODE, time: "2021-05-02T21:00:00Z" });
  return [
    ...TRIP_STOPS.flatMap(([municipalityCode, date, photoCount]) =>
      repeatAsset(buildAsset(dataset, { municipalityCode, time: `${date}T09:30:00Z` }), photoCount, 4 * MINUTE_MS),
    ),
    ...FLIGHT_STOPS.map(([municipalityCode, time]) => buildAsset(dataset, { municipalityCode, time })),
    ...repeatAsset(homeAsset, 640, 72 * HOUR_MS),
    ...repeatAsset({ creationTime: Date.parse("2024-11-01T09:00:00Z"), location: LISBON }, 96, 4 * MINUTE_MS),
    ...repeatAsset({ creationTime: Date.parse("2021-01-10T08:01:00Z"), location: null }, 412, 117 * HOUR_MS),
  ];
}
