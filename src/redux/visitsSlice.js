import { createAction } from "@reduxjs/toolkit";

/**
 * The only action that changes visits. `records` is an array of complete records.
 * `cause` is "mark", "scan", "csv", "edit", "undo", "sync", "restore" or "deleteAll".
 */
export const visitsWritten = createAction("visits/written", ({ records, removedCodes = [], cause }) => ({
  payload: { records, removedCodes, cause },
}));

const initialState = { records: {} };

// Not createSlice: Immer would draft and deep-freeze a table of up to 8,220 records.
function reduceVisits(state = initialState, action) {
  if (!visitsWritten.match(action)) return state;

  const records = Object.assign({}, state.records);
  for (const record of action.payload.records) records[record.municipalityCode] = record;
  for (const municipalityCode of action.payload.removedCodes) delete records[municipalityCode];
  return { records };
}

export const visitsSlice = { name: "visits", reducer: reduceVisits, getInitialState: () => initialState };
