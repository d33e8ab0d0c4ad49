import { buildVisit } from "../../dev/sampleVisits";
import { SCENARIO_START_TIME as NOW } from "../../dev/standIns/createFakeClock";
import { createTestStore } from "../../test/helpers/createTestStore";
import { MAX_NOTE_LENGTH } from "../visits/limits";
import { LOWEST_TIMESTAMP } from "../visits/timestamps";
import { markVisit, setVisitDate, setVisitNote, undoChange, unmarkVisit } from "./visitActions";
import { selectVisitPhotos, selectVisitRecords, selectWasUnmarkedByUser } from "./visitSelectors";

const municipalityCode = "45168";
const visit = buildVisit({ municipalityCode, note: "Sunset", photoCount: 2, updatedAt: "2025-01-01T00:00:00.000Z" });

const getRecord = (store) => selectVisitRecords(store.getState())[municipalityCode];

describe("markVisit", () => {
  test("creates a visit dated today", () => {
    const store = createTestStore();

    store.dispatch(markVisit({ municipalityCode }));

    expect(getRecord(store)).toMatchObject({
      date: "2026-10-12",
      note: "",
      source: "manual",
      createdAt: NOW,
      deleted: false,
    });
  });

  test("gives the default date and the empty note the lowest timestamp", () => {
    const store = createTestStore();

    store.dispatch(markVisit({ municipalityCode }));

    expect(getRecord(store).fieldUpdatedAt).toEqual({ deleted: NOW, date: LOWEST_TIMESTAMP, note: LOWEST_TIMESTAMP });
  });

  test("stamps a given date as an edit", () => {
    const store = createTestStore();

    store.dispatch(markVisit({ municipalityCode, date: "1998" }));

    expect(getRecord(store)).toMatchObject({ date: "1998", fieldUpdatedAt: { date: NOW } });
  });

  test("ignores a visited municipality", () => {
    const store = createTestStore({ visits: [visit] });

    expect(store.dispatch(markVisit({ municipalityCode }))).toBeNull();
    expect(getRecord(store)).toBe(visit);
  });

  test("throws for a malformed code and stores nothing", () => {
    const store = createTestStore();

    expect(() => store.dispatch(markVisit({ municipalityCode: "4516" }))).toThrow(
      'municipalityCode is invalid: "4516"',
    );
    expect(selectVisitRecords(store.getState())).toEqual({});
  });

  test("starts empty after an unmark", () => {
    const store = createTestStore({ visits: [visit] });
    store.dispatch(unmarkVisit(municipalityCode));

    store.dispatch(markVisit({ municipalityCode, source: "gps" }));

    expect(getRecord(store)).toMatchObject({ deleted: false, date: "2026-10-12", note: "", source: "gps" });
    expect(selectVisitPhotos(store.getState(), municipalityCode)).toEqual([]);
  });

  test("supersedes a tombstone's date and note by one millisecond", () => {
    const store = createTestStore({ visits: [{ ...visit, deleted: true }] });

    store.dispatch(markVisit({ municipalityCode }));

    const expected = "2025-01-01T00:00:00.001Z";
    expect(getRecord(store).fieldUpdatedAt).toEqual({ deleted: NOW, date: expected, note: expected });
  });
});

describe("an edit", () => {
  test("stamps its field and `deleted`", () => {
    const store = createTestStore({ visits: [visit] });

    store.dispatch(setVisitNote({ municipalityCode, note: "Rain" }));

    expect(getRecord(store).fieldUpdatedAt).toEqual({ deleted: NOW, date: visit.updatedAt, note: NOW });
  });

  test("is stamped one millisecond after a record from the future", () => {
    const store = createTestStore({ visits: [buildVisit({ municipalityCode, updatedAt: "2099-01-01T00:00:00Z" })] });

    store.dispatch(setVisitNote({ municipalityCode, note: "Rain" }));

    expect(getRecord(store).updatedAt).toBe("2099-01-01T00:00:00.001Z");
  });

  test("can clear the date", () => {
    const store = createTestStore({ visits: [visit] });

    store.dispatch(setVisitDate({ municipalityCode, date: null }));

    expect(getRecord(store)).toMatchObject({ date: null, fieldUpdatedAt: { date: NOW } });
  });

  test.each([
    ["a future date", setVisitDate({ municipalityCode, date: "2026-10-14" })],
    ["the same date", setVisitDate({ municipalityCode, date: visit.date })],
    ["the same note", setVisitNote({ municipalityCode, note: visit.note })],
    ["a note over the limit", setVisitNote({ municipalityCode, note: "a".repeat(MAX_NOTE_LENGTH + 1) })],
    ["a municipality with no record", setVisitNote({ municipalityCode: "28079", note: "Rain" })],
  ])("is ignored for %s", (_description, action) => {
    const store = createTestStore({ visits: [visit] });

    expect(store.dispatch(action)).toBeNull();
    expect(selectVisitRecords(store.getState())).toEqual({ [municipalityCode]: visit });
  });
});

describe("unmarkVisit", () => {
  test("edits `deleted` alone", () => {
    const store = createTestStore({ visits: [visit] });

    store.dispatch(unmarkVisit(municipalityCode));

    const fieldUpdatedAt = { ...visit.fieldUpdatedAt, deleted: NOW };
    expect(getRecord(store)).toEqual({ ...visit, deleted: true, updatedAt: NOW, fieldUpdatedAt });
  });

  test("counts as the user's unmark, also for a visit with no date and no note", () => {
    const store = createTestStore({ visits: [buildVisit({ municipalityCode, date: null })] });

    store.dispatch(unmarkVisit(municipalityCode));

    expect(selectWasUnmarkedByUser(store.getState(), municipalityCode)).toBe(true);
  });
});

describe("undoChange", () => {
  test("leaves no tombstone for a first mark that was never pushed", () => {
    const store = createTestStore();

    store.dispatch(undoChange(store.dispatch(markVisit({ municipalityCode }))));

    expect(selectVisitRecords(store.getState())).toEqual({});
  });

  test("keeps a visit that was given a note after the mark", () => {
    const store = createTestStore();
    const change = store.dispatch(markVisit({ municipalityCode }));
    store.dispatch(setVisitNote({ municipalityCode, note: "Sunset" }));

    store.dispatch(undoChange(change));

    expect(getRecord(store)).toMatchObject({ deleted: false, note: "Sunset" });
  });

  test("edits only `deleted` after an unmark", () => {
    const store = createTestStore({ visits: [visit] });

    store.dispatch(undoChange(store.dispatch(unmarkVisit(municipalityCode))));

    const updatedAt = "2026-10-12T10:00:00.001Z";
    expect(getRecord(store)).toEqual({
      ...visit,
      updatedAt,
      fieldUpdatedAt: { ...visit.fieldUpdatedAt, deleted: updatedAt },
    });
  });

  test("restores the note and photos through an unmark and a second mark", () => {
    const store = createTestStore({ visits: [visit] });
    const unmarkChange = store.dispatch(unmarkVisit(municipalityCode));
    const markChange = store.dispatch(markVisit({ municipalityCode }));

    store.dispatch(undoChange(markChange));
    store.dispatch(undoChange(unmarkChange));

    expect(getRecord(store)).toMatchObject({ deleted: false, date: visit.date, note: visit.note });
    expect(selectVisitPhotos(store.getState(), municipalityCode)).toHaveLength(2);
  });

  test("keeps a value that was edited after the change", () => {
    const store = createTestStore({ visits: [visit] });
    const change = store.dispatch(setVisitNote({ municipalityCode, note: "First" }));
    store.dispatch(setVisitNote({ municipalityCode, note: "Second" }));

    store.dispatch(undoChange(change));

    expect(getRecord(store).note).toBe("Second");
  });
});
