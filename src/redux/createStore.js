import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { celebrationSlice } from "./celebrationSlice";
import { PERSISTED_SLICES } from "./persistence/persistedSlices";
import { storageStatusSlice } from "./storageStatusSlice";
import { syncActivitySlice } from "./syncSlice";
import { wikipediaApi } from "./wikipediaApi";

const TRANSIENT_SLICES = [celebrationSlice, storageStatusSlice, syncActivitySlice];

/**
 * Creates a store whose thunks and listeners receive `services`. It reads and writes no storage by itself:
 * openStore passes `getPersistedReducer(slice)` to wrap each persisted slice.
 */
export function createStore(services, { preloadedState, getPersistedReducer = (slice) => slice.reducer } = {}) {
  return configureStore({
    reducer: Object.fromEntries([
      ...PERSISTED_SLICES.map((slice) => [slice.name, getPersistedReducer(slice)]),
      ...TRANSIENT_SLICES.map((slice) => [slice.name, slice.reducer]),
      [wikipediaApi.reducerPath, wikipediaApi.reducer],
    ]),
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk every visit on every action.
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(createListenerMiddleware({ extra: services }).middleware)
        .concat(wikipediaApi.middleware),
  });
}
