// Every selector takes (state, dataset) and leaves out tombstones and codes that the dataset does not have.
import { createSelector } from "@reduxjs/toolkit";
import { groupCodesByProvince } from "../geo/groupCodesByProvince";
import { calculatePercentage } from "../visits/calculatePercentage";
import { areArraysEqual } from "../visits/compareRecords";
import { selectVisitRecords } from "./visitSelectors";

const selectDataset = (state, dataset) => dataset;

// The result keeps its identity across edits of a note, a date or a photo, so nothing below recomputes for those.
const selectVisitedCodeList = createSelector(
  [selectVisitRecords, selectDataset],
  (records, dataset) => Object.keys(records).filter((code) => !records[code].deleted && dataset.hasMunicipality(code)),
  { memoizeOptions: { resultEqualityCheck: areArraysEqual } },
);

/** Returns the live visits, in no particular order. */
export const selectVisits = createSelector([selectVisitRecords, selectVisitedCodeList], (records, codes) =>
  codes.map((code) => records[code]),
);

/** Returns a Set that keeps its identity until a municipality is marked or unmarked. */
export const selectVisitedCodes = createSelector([selectVisitedCodeList], (codes) => new Set(codes));

function createProvinceGrouper() {
  let previousGroups = {};
  return function groupVisitedCodes(codes, dataset) {
    const groups = groupCodesByProvince(dataset, codes);
    for (const [provinceCode, group] of Object.entries(groups)) {
      const previousGroup = previousGroups[provinceCode] ?? [];
      // Most groups are already in order, so the first comparison avoids most sorting.
      const isUnchanged = areArraysEqual(group, previousGroup) || areArraysEqual(group.sort(), previousGroup);
      if (isUnchanged) groups[provinceCode] = previousGroup;
    }
    previousGroups = groups;
    return groups;
  };
}

/**
 * Returns `{ provinceCode: sortedCodes }` for the provinces that have a visit. Each array keeps its identity until
 * that province changes, so the map rebuilds one fill per mark.
 */
export const selectVisitedCodesByProvince = createSelector(
  [selectVisitedCodeList, selectDataset],
  createProvinceGrouper(),
);

function buildProgress(visitedCount, totalCount) {
  return { visitedCount, totalCount, percentage: calculatePercentage(visitedCount, totalCount) };
}

export const selectProgress = createSelector([selectVisitedCodeList, selectDataset], (codes, dataset) =>
  buildProgress(codes.length, dataset.municipalityCount),
);

export const selectProvinceProgress = createSelector(
  [selectVisitedCodesByProvince, selectDataset],
  (codesByProvince, dataset) =>
    dataset.getProvinces().map((province) => {
      const progress = buildProgress(codesByProvince[province.code]?.length ?? 0, province.municipalityCount);
      return { province, ...progress, isComplete: progress.visitedCount === progress.totalCount };
    }),
);
