import { shallowEqual } from "react-redux";
import { persistReducer, persistStore } from "redux-persist";
import { createStore } from "../createStore";
import { selectHasWriteFailed, setWriteFailed } from "../storageStatusSlice";
import { visitsSlice } from "../visitsSlice";
import { createRecordWriter } from "./createRecordWriter";
import { createWriteQueue } from "./createWriteQueue";
import { readStoredData } from "./readStoredData";
import { startCompaction } from "./startCompaction";
import { STORAGE_VERSION, getSliceKey, serializeSlice } from "./storedFormat";

function createSliceWriter(storage, { sliceStates, shardRevisions }) {
  const savedStates = { ...sliceStates };
  const writeRecords = createRecordWriter(storage, sliceStates.visits.records, shardRevisions);
  return async function writeSlice(sliceName, state) {
    // redux-persist hands every slice back right after rehydration.
    if (shallowEqual(state, savedStates[sliceName])) return;

    // After a failure the stored value is unknown, so the next state is written whatever it is.
    delete savedStates[sliceName];
    if (sliceName === visitsSlice.name) await writeRecords(state.records);
    else await storage.setItem(getSliceKey(sliceName), serializeSlice(state));
    savedStates[sliceName] = state;
  };
}

/**
 * redux-persist writes from a timer, which iOS may suspend outside the foreground. There, every store update is
 * flushed at once; that covers an edit from a lifecycle listener that runs after this one.
 */
function flushOutsideForeground(store, appLifecycle, flushWrites) {
  let isActive = true;
  let isFlushing = false;

  function flushUnlessActive() {
    // flushWrites dispatches an action, which calls this subscriber again.
    if (isActive || isFlushing) return;
    isFlushing = true;
    try {
      flushWrites();
    } finally {
      isFlushing = false;
    }
  }

  const unsubscribeFromStore = store.subscribe(flushUnlessActive);
  const unsubscribeFromLifecycle = appLifecycle.subscribe((appState) => {
    isActive = appState === "active";
    flushUnlessActive();
  });
  return function stopFlushing() {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}

/** Resolves to `{ store, flushWrites, stopPersisting }`, or rejects with StoredDataError without having written anything. */
export async function createPersistedStore(services) {
  // redux-persist replaces data that it fails to read with the initial state, so it starts after a successful read.
  const storedData = await readStoredData(services.storage);

  const writeQueue = createWriteQueue({
    writeValue: createSliceWriter(services.storage, storedData),
    onDrained(hasFailed) {
      if (hasFailed !== selectHasWriteFailed(store.getState())) store.dispatch(setWriteFailed(hasFailed));
    },
  });
  const persistConfig = {
    version: STORAGE_VERSION,
    timeout: 0,
    // The engine takes slice names and objects. The default serializer would encode every note twice on each edit.
    keyPrefix: "",
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async (sliceName) => storedData.sliceStates[sliceName],
      setItem: (sliceName, { _persist, ...state }) => writeQueue.enqueue(sliceName, state),
    },
  };
  const store = createStore(services, {
    getPersistedReducer: (slice) => persistReducer({ ...persistConfig, key: slice.name }, slice.reducer),
  });
  const persistor = await new Promise((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });

  function flushWrites() {
    persistor.flush();
    return writeQueue.drain();
  }

  const stopFlushing = flushOutsideForeground(store, services.appLifecycle, flushWrites);
  const stopCompaction = startCompaction(store, services.storage, flushWrites);

  function stopPersisting() {
    stopCompaction();
    stopFlushing();
    persistor.flush();
    persistor.pause();
    return writeQueue.close();
  }

  return { store, flushWrites, stopPersisting };
}
