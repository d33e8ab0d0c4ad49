import { loadDevDataset } from "../../dev/loadDevDataset";
import { createFakeFiles } from "../../dev/standIns/createFakeFiles";
import { createFakePhotoFiles } from "../../dev/standIns/createFakePhotoFiles";
import { createFakeStorage } from "../../dev/standIns/createFakeStorage";
import { createFakeSyncStore } from "../../dev/standIns/createFakeSyncStore";
import { createFakeSystem } from "../../dev/standIns/createFakeSystem";
import { createFakeWidget } from "../../dev/standIns/createFakeWidget";
import { createStore } from "../../src/redux/createStore";
import { settingsSlice } from "../../src/redux/settingsSlice";

/** Returns the stand-ins that the store and its background tasks use, with `overrides` replacing any of them. */
export function createStoreServices(overrides = {}) {
  const system = createFakeSystem();
  const context = { dataset: loadDevDataset(), clock: system.clock };
  return {
    ...system,
    dataset: context.dataset,
    storage: createFakeStorage(),
    syncStore: createFakeSyncStore(),
    files: createFakeFiles({}, context),
    photoFiles: createFakePhotoFiles({}, context),
    widget: createFakeWidget({}, context),
    ...overrides,
  };
}

/**
 * Returns a store with no persistence and no background tasks, and with its stand-ins as `store.services`.
 * `visits` is an array of records, `services` replaces stand-ins, and every other key is a slice's state.
 */
export function createTestStore({ visits = [], settings, services: serviceOverrides, ...sliceStates } = {}) {
  const services = createStoreServices(serviceOverrides);
  const preloadedState = {
    ...sliceStates,
    visits: { records: Object.fromEntries(visits.map((visit) => [visit.municipalityCode, visit])) },
    settings: { ...settingsSlice.getInitialState(), ...settings },
  };
  return { ...createStore(services, { preloadedState }), services };
}
