import { completionsSlice } from "../completionsSlice";
import { recentSearchesSlice } from "../recentSearchesSlice";
import { settingsSlice } from "../settingsSlice";
import { syncSlice } from "../syncSlice";
import { visitsSlice } from "../visitsSlice";
import { wikiCacheSlice } from "../wikiCacheSlice";

/** The state of each is a plain object of JSON values. Its name and shape are part of the stored format. */
export const PERSISTED_SLICES = [
  visitsSlice,
  settingsSlice,
  syncSlice,
  completionsSlice,
  recentSearchesSlice,
  wikiCacheSlice,
];
