import { object } from "yup";
import { buildVisit } from "../../dev/sampleVisits";
import { MAX_NOTE_LENGTH } from "./limits";
import { recordListSchema, visitListSchema } from "./visitSchema";

const record = buildVisit({ municipalityCode: "45168", photoCount: 1 });
const { fieldUpdatedAt, photos, ...basicVisit } = record;

describe("visitListSchema", () => {
  test("accepts a visit without fieldUpdatedAt and photos", () => {
    expect(visitListSchema.isValidSync([basicVisit])).toBe(true);
  });

  test.each([null, undefined])("accepts the note %s", (note) => {
    expect(visitListSchema.isValidSync([{ ...basicVisit, note }])).toBe(true);
  });

  test("counts an emoji as one character of the note", () => {
    expect(visitListSchema.isValidSync([{ ...basicVisit, note: "\u{1f3f0}".repeat(MAX_NOTE_LENGTH) }])).toBe(true);
  });

  test.each([
    ["municipalityCode", 45168],
    ["date", "2023-02-29"],
    ["note", "a".repeat(MAX_NOTE_LENGTH + 1)],
    ["source", "other"],
    ["createdAt", "yesterday"],
    ["updatedAt", "2024-13-01T00:00:00Z"],
    ["updatedAt", "9999-12-31T23:59:59.999Z"],
    ["deleted", "false"],
    ["fieldUpdatedAt", {}],
  ])("names the index and the field of an invalid %s", (field, value) => {
    const visits = [basicVisit, { ...basicVisit, [field]: value }];

    expect(() => object({ visits: visitListSchema }).validateSync({ visits })).toThrow(`visits[1].${field} is invalid`);
  });

  test("rejects an item that is not an object", () => {
    expect(() => visitListSchema.validateSync([null])).toThrow("[0] is invalid: null");
  });
});

describe("recordListSchema", () => {
  test("rejects a visit without fieldUpdatedAt and photos", () => {
    expect(recordListSchema.isValidSync([basicVisit])).toBe(false);
  });

  test("rejects a photo without an id", () => {
    expect(recordListSchema.isValidSync([{ ...record, photos: [{ ...photos[0], id: null }] }])).toBe(false);
  });

  test("accepts a note over the limit", () => {
    expect(recordListSchema.isValidSync([{ ...record, note: "a".repeat(MAX_NOTE_LENGTH + 1) }])).toBe(true);
  });
});
