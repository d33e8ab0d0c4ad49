import { completionsSlice } from "../completionsSlice";
import { noteConflictsSlice } from "../noteConflictsSlice";
import { recentSearchesSlice } from "../recentSearchesSlice";
import { settingsSlice } from "../settingsSlice";
import { syncSlice } from "../syncSlice";
import { visitsSlice } from "../visitsSlice";
import { wikiCacheSlice } from "../wikiCacheSlice";

/** The app does not open while one of these is unreadable. */
export const DURABLE_SLICES = [visitsSlice, settingsSlice, syncSlice, noteConflictsSlice];

/** The app refills these by itself, so an unreadable one starts from its initial state. */
export const DISPOSABLE_SLICES = [completionsSlice, recentSearchesSlice, wikiCacheSlice];

/** The state of each is a plain object of JSON values. Its name and shape are part of the stored format. */
export const PERSISTED_SLICES = [...DURABLE_SLICES, ...DISPOSABLE_SLICES];
