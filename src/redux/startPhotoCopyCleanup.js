import { addListener } from "@reduxjs/toolkit";
import { setLocalPhotoFields } from "./photoActions";
import { selectHasWriteFailed } from "./storageStatusSlice";
import { selectVisitRecords } from "./visitSelectors";
import { visitsWritten } from "./visitsSlice";

// Must exceed the duration of an Undo toast.
export const COPY_CLEANUP_DELAY_MS = 30_000;

/** Only a photo's own tombstone releases its copy. An unmarked visit can return with its photos through sync. */
function hasObsoleteCopy(photo) {
  return photo.deleted && photo.thumbPath !== null;
}

async function deleteObsoleteCopies(dispatch, getState, { photoFiles }) {
  // A tombstone that was not saved is a live photo again at the next launch.
  if (selectHasWriteFailed(getState())) {
    return;
  }
  const records = Object.values(selectVisitRecords(getState()));
  for (const { id, municipalityCode, thumbPath } of records.flatMap(({ photos }) => photos.filter(hasObsoleteCopy))) {
    try {
      await photoFiles.deleteCopy(thumbPath);
      dispatch(setLocalPhotoFields({ municipalityCode, photoId: id, thumbPath: null }));
    } catch {
      // The tombstone keeps its thumbPath, so the next run retries.
    }
  }
}

/** Deletes the copies of removed photos at launch, and once Undo has passed. Returns a function that stops it. */
export function startPhotoCopyCleanup(store, { appLifecycle }) {
  let cleanupTimer = null;

  function scheduleCleanup() {
    clearTimeout(cleanupTimer);
    cleanupTimer = setTimeout(() => {
      cleanupTimer = null;
      store.dispatch(deleteObsoleteCopies);
    }, COPY_CLEANUP_DELAY_MS);
  }

  const removeWriteListener = store.dispatch(
    addListener({
      predicate: (action) =>
        visitsWritten.match(action) && action.payload.records.some(({ photos }) => photos.some(hasObsoleteCopy)),
      effect: scheduleCleanup,
    }),
  );
  // A toast's countdown pauses outside the foreground, so this one stops too and then restarts.
  const unsubscribeFromLifecycle = appLifecycle.subscribe((appState) => {
    clearTimeout(cleanupTimer);
    if (appState === "active" && cleanupTimer !== null) {
      scheduleCleanup();
    }
  });
  store.dispatch(deleteObsoleteCopies);

  return function stopPhotoCopyCleanup() {
    clearTimeout(cleanupTimer);
    removeWriteListener();
    unsubscribeFromLifecycle();
  };
}
