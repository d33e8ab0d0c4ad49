import { buildCollectorVisits, buildVisit } from "../../dev/sampleVisits";
import { createTestStore } from "../../test/helpers/createTestStore";
import { testDataset } from "../../test/helpers/testDataset";
import {
  selectProgress,
  selectProvinceProgress,
  selectVisitedCodes,
  selectVisitedCodesByProvince,
  selectVisits,
} from "./progressSelectors";
import { markVisit, setVisitNote, unmarkVisit } from "./visitActions";

function createStoreWithCodes(codes) {
  return createTestStore({ visits: codes.map((municipalityCode) => buildVisit({ municipalityCode })) });
}

test("tombstones and unknown codes are not counted", () => {
  const store = createStoreWithCodes(["45168", "28079", "99999"]);

  store.dispatch(unmarkVisit("28079"));

  expect(selectVisits(store.getState(), testDataset)).toMatchObject([{ municipalityCode: "45168" }]);
  expect(selectProgress(store.getState(), testDataset)).toEqual({ visitedCount: 1, totalCount: 8220, percentage: 0 });
});

test("selectVisitedCodes keeps its identity across an edit of a note", () => {
  const store = createStoreWithCodes(["45168"]);
  const codes = selectVisitedCodes(store.getState(), testDataset);

  store.dispatch(setVisitNote({ municipalityCode: "45168", note: "Sunset" }));

  expect(selectVisitedCodes(store.getState(), testDataset)).toBe(codes);
});

test("selectVisitedCodesByProvince sorts the codes of each province", () => {
  const store = createStoreWithCodes(["09059", "45168", "09018"]);

  expect(selectVisitedCodesByProvince(store.getState(), testDataset)).toEqual({
    "09": ["09018", "09059"],
    45: ["45168"],
  });
});

test("selectVisitedCodesByProvince keeps the array of a province that a mark does not change", () => {
  const store = createStoreWithCodes(["09059", "09018"]);
  const burgosCodes = selectVisitedCodesByProvince(store.getState(), testDataset)["09"];

  store.dispatch(markVisit({ municipalityCode: "45168" }));

  expect(selectVisitedCodesByProvince(store.getState(), testDataset)["09"]).toBe(burgosCodes);
});

test("selectProvinceProgress reports only Cantabria as complete for the collector", () => {
  const store = createTestStore({ visits: buildCollectorVisits(testDataset) });

  const completeRows = selectProvinceProgress(store.getState(), testDataset).filter((row) => row.isComplete);

  expect(completeRows).toMatchObject([{ province: { code: "39" }, percentage: 100 }]);
});
