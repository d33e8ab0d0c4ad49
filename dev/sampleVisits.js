import { addDays } from "date-fns/addDays";
import { cachePerDataset } from "../src/geo/cachePerDataset";
import { METRES_PER_DEGREE, getLongitudeScale } from "../src/geo/distance";
import { formatCalendarDate, parseVisitDate } from "../src/visits/visitDate";
import { normalizeVisit } from "../src/visits/visitRecord";
import { createSeededRandom } from "./createSeededRandom";
import { COMPLETED_PROVINCE, SAMPLE_TRIPS } from "./sampleTrips";

const DEFAULT_DATE = "2024-05-18";
const DEFAULT_TIMESTAMP = "2024-05-18T10:00:00.000Z";

let lastPhotoNumber = 0;

/** Returns a photo with its own id, asset id and creation time, for attachPhoto or for buildVisit's `photos`. */
export function buildPhoto(overrides = {}) {
  lastPhotoNumber += 1;
  return {
    id: `photo-${lastPhotoNumber}`,
    assetId: `ph://photo-${lastPhotoNumber}`,
    thumbPath: null,
    creationTime: Date.parse(DEFAULT_TIMESTAMP) + lastPhotoNumber * 60_000,
    ...overrides,
  };
}

/** Returns a complete record. `photos` keep their array order; `photoCount` generates that many instead. */
export function buildVisit({
  photoCount = 0,
  photos = Array.from({ length: photoCount }, () => buildPhoto()),
  ...overrides
}) {
  return normalizeVisit({
    date: DEFAULT_DATE,
    source: "manual",
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    photos: photos.map((photo, order) => ({ order, ...photo })),
    ...overrides,
  });
}

/** Returns the codes of the municipalities within radiusKm of the segment `from`-`to`, in travel order. */
function findCodesAlongLeg(dataset, from, to, radiusKm) {
  const longitudeScale = getLongitudeScale(from.latitude);
  const legX = (to.longitude - from.longitude) * longitudeScale;
  const legY = to.latitude - from.latitude;
  const matches = [];
  for (const { code, labelPoint } of dataset.getMunicipalities()) {
    const x = (labelPoint.longitude - from.longitude) * longitudeScale;
    const y = labelPoint.latitude - from.latitude;
    const progress = Math.min(1, Math.max(0, (x * legX + y * legY) / (legX ** 2 + legY ** 2 || 1)));
    const distanceKm = (Math.hypot(x - progress * legX, y - progress * legY) * METRES_PER_DEGREE) / 1000;
    if (distanceKm <= radiusKm) matches.push({ code, progress });
  }
  return matches.sort((first, second) => first.progress - second.progress).map((match) => match.code);
}

function listTripVisits(dataset, { start, dayCount, stops, radiusKm = 7, coverage = 1 }, getRandom) {
  const points = stops.map((code) => dataset.getMunicipality(code).labelPoint);
  const codes = points
    .flatMap((point, index) => findCodesAlongLeg(dataset, points[index - 1] ?? point, point, radiusKm))
    .filter((code, index, allCodes) => allCodes.indexOf(code) === index && getRandom() <= coverage);
  return codes.map((municipalityCode, index) => ({
    municipalityCode,
    date: formatCalendarDate(addDays(parseVisitDate(start), Math.floor((index / codes.length) * dayCount))),
  }));
}

function listProvinceVisits(dataset, { provinceCode, firstYear, lastYear }) {
  return dataset.getProvinceMunicipalities(provinceCode).map(({ code }, index) => ({
    municipalityCode: code,
    date: `${firstYear + (index % (lastYear - firstYear + 1))}-07-${10 + (index % 7)}`,
  }));
}

const listCollectorVisits = cachePerDataset((dataset) => {
  const getRandom = createSeededRandom(1);
  const notesByCode = new Map(
    SAMPLE_TRIPS.filter((trip) => trip.note).map(({ stops, note }) => [stops[stops.length - 1], note]),
  );
  const datesByCode = new Map();
  SAMPLE_TRIPS.flatMap((trip) => listTripVisits(dataset, trip, getRandom))
    .concat(listProvinceVisits(dataset, COMPLETED_PROVINCE))
    .forEach(({ municipalityCode, date }) =>
      datesByCode.set(municipalityCode, datesByCode.get(municipalityCode) ?? date),
    );
  return Array.from(datesByCode, ([municipalityCode, date]) => ({
    municipalityCode,
    date,
    note: notesByCode.get(municipalityCode),
  }));
});

function buildVisitMarkedOnDate(fields) {
  const timestamp = `${fields.date}T18:00:00.000Z`;
  return buildVisit({ ...fields, createdAt: timestamp, updatedAt: timestamp });
}

/** Returns about 1,500 visits from 2015 to 2026, the same on every call, with Cantabria complete. */
export function buildCollectorVisits(dataset) {
  return listCollectorVisits(dataset).map(buildVisitMarkedOnDate);
}

/** Returns a visit for every municipality, one a day in code order from 2004. */
export function buildAllVisits(dataset) {
  const firstDay = parseVisitDate("2004");
  return dataset
    .getMunicipalityCodes()
    .map((municipalityCode, index) =>
      buildVisitMarkedOnDate({ municipalityCode, date: formatCalendarDate(addDays(firstDay, index)) }),
    );
}
