import * as fc from "fast-check";
import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { mergeVisit } from "./mergeVisit";
import { LOWEST_TIMESTAMP } from "./timestamps";
import { VISIT_SOURCES, getLivePhotos, getVisiblePhotos, normalizeVisit } from "./visitRecord";

const TOLEDO_CODE = "45168";
const EARLIER = "2025-01-01T00:00:00.000Z";
const LATER = "2025-02-01T00:00:00.000Z";

function buildRecord(overrides) {
  return buildVisit({ municipalityCode: TOLEDO_CODE, updatedAt: EARLIER, ...overrides });
}

function buildBasicVisit(overrides) {
  const { fieldUpdatedAt, photos, ...basicFields } = buildRecord();
  return { ...basicFields, ...overrides };
}

describe("mergeVisit", () => {
  test("takes each field from the record that wrote it last", () => {
    const local = buildRecord({ date: "2020", note: "New", updatedAt: LATER, fieldUpdatedAt: { date: EARLIER } });
    const remote = buildRecord({ date: "2021", note: "Old", updatedAt: LATER, fieldUpdatedAt: { note: EARLIER } });

    expect(mergeVisit(local, remote)).toMatchObject({ date: "2021", note: "New" });
  });

  test("a later tombstone wins", () => {
    expect(mergeVisit(buildRecord(), buildRecord({ deleted: true, updatedAt: LATER })).deleted).toBe(true);
  });

  test.each([
    ["deleted", false, true],
    ["note", "b", "a"],
    ["date", "2019-12-31", "2020-01-01"],
    ["date", "2020-05-09", "2020-05"],
    ["date", "2020-05", "2020"],
    ["date", "2019", "2020-05-09"],
    ["date", "2020", null],
  ])("on equal timestamps, %s %p beats %p", (field, expectedValue, otherValue) => {
    const fieldUpdatedAt = { [field]: EARLIER };
    const local = buildRecord({ [field]: otherValue, fieldUpdatedAt });
    const remote = buildRecord({ [field]: expectedValue, fieldUpdatedAt });

    expect(mergeVisit(local, remote)[field]).toBe(expectedValue);
  });

  test("keeps the lowest createdAt with its source", () => {
    const local = buildRecord({ source: "photos", createdAt: LATER, updatedAt: LATER });
    const remote = buildRecord({ source: "gps", createdAt: EARLIER });

    expect(mergeVisit(local, remote)).toMatchObject({ source: "gps", createdAt: EARLIER, updatedAt: LATER });
  });

  test("keeps more than five photos and shows five", () => {
    const merged = mergeVisit(buildRecord({ photoCount: 4 }), buildRecord({ photoCount: 3 }));

    expect(getLivePhotos(merged)).toHaveLength(7);
    expect(getVisiblePhotos(merged)).toEqual(getLivePhotos(merged).slice(0, 5));
  });

  test("a photo's later tombstone wins and keeps the local thumbPath", () => {
    const photo = buildPhoto();
    const local = buildRecord({ photos: [{ ...photo, thumbPath: "photos/a.jpg" }] });
    const remote = buildRecord({ photos: [{ ...photo, deleted: true }], updatedAt: LATER });

    expect(mergeVisit(local, remote).photos).toMatchObject([{ deleted: true, thumbPath: "photos/a.jpg" }]);
  });
});

describe("mergeVisit without fieldUpdatedAt and photos", () => {
  test("uses updatedAt for every field", () => {
    const remote = buildBasicVisit({ date: "2024-12-01", note: "New", updatedAt: LATER });

    expect(mergeVisit(buildBasicVisit({ note: "Old" }), remote)).toMatchObject(remote);
  });

  test("a newer empty note, null date and missing photos erase nothing", () => {
    const local = buildRecord({ date: "2020", note: "Kept", photoCount: 1 });
    const remote = buildBasicVisit({ date: null, note: "", updatedAt: LATER });

    expect(mergeVisit(local, remote)).toMatchObject({ date: "2020", note: "Kept", photos: local.photos });
  });

  test("compares timestamps with different offsets as instants", () => {
    const local = buildBasicVisit({ note: "Later", updatedAt: "2025-01-01T11:00:00Z" });
    const remote = buildBasicVisit({ note: "Sooner", updatedAt: "2025-01-01T12:00:00+02:00" });

    expect(mergeVisit(local, remote).note).toBe("Later");
  });
});

describe("mergeVisit properties", () => {
  const OPTIONS = { seed: 8220, numRuns: 2000 };

  // Small domains make ties frequent.
  const timestamp = fc.constantFrom(LOWEST_TIMESTAMP, EARLIER, "2025-01-01T01:00:00+01:00", LATER);
  const photo = fc.record({
    id: fc.constantFrom("a", "b", "c"),
    assetId: fc.constantFrom(null, "ph://1", "ph://2"),
    order: fc.nat(2),
    creationTime: fc.constantFrom(null, 1, 2),
    updatedAt: timestamp,
    deleted: fc.boolean(),
    thumbPath: fc.constantFrom(null, "a.jpg", "b.jpg"),
    localAssetId: fc.constantFrom(null, "ph://3"),
  });
  const basicFields = {
    municipalityCode: fc.constant(TOLEDO_CODE),
    date: fc.constantFrom(null, "2019", "2020", "2020-03", "2020-05", "2020-05-01", "2020-05-09", "2021-01-01"),
    note: fc.constantFrom("", "a", "b"),
    source: fc.constantFrom(...VISIT_SOURCES),
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: fc.boolean(),
  };
  const visit = fc.record(
    {
      ...basicFields,
      fieldUpdatedAt: fc.record({ deleted: timestamp, date: timestamp, note: timestamp }),
      photos: fc.uniqueArray(photo, { selector: ({ id }) => id, maxLength: 3 }),
    },
    { requiredKeys: Object.keys(basicFields) },
  );

  test("is commutative", () => {
    const property = fc.property(visit, visit, (first, second) => {
      expect(mergeVisit(first, second)).toEqual(mergeVisit(second, first));
    });
    fc.assert(property, OPTIONS);
  });

  test("is associative", () => {
    const property = fc.property(visit, visit, visit, (first, second, third) => {
      expect(mergeVisit(mergeVisit(first, second), third)).toEqual(mergeVisit(first, mergeVisit(second, third)));
    });
    fc.assert(property, OPTIONS);
  });

  test("is idempotent", () => {
    const property = fc.property(visit, (first) => {
      expect(mergeVisit(first, first)).toEqual(normalizeVisit(first));
    });
    fc.assert(property, OPTIONS);
  });
});
