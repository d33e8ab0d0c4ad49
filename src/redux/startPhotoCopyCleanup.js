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

  function handleWrite({ payload: { records, cause } }) {
    if (!records.some(({ photos }) => photos.some(hasObsoleteCopy))) {
      return;
    }
    if (cause === "restore") {
      // The Undo of a backup import has no time limit, so its copies stay until the next launch.
      stopCleanup();
    } else {
      scheduleCleanup();
    }
  }

  // A toast's countdown pauses outside the foreground, so this one stops too and then restarts.
  function handleAppStateChange(appState) {
    clearTimeout(cleanupTimer);
    if (appState === "active" && cleanupTimer !== null) {
      scheduleCleanup();
    }
  }

  const removeWriteListener = store.dispatch(addListener({ actionCreator: visitsWritten, effect: handleWrite }));
  const unsubscribeFromLifecycle = appLifecycle.subscribe(handleAppStateChange);

  function stopCleanup() {
    clearTimeout(cleanupTimer);
    removeWriteListener();
    unsubscribeFromLifecycle();
  }

  store.dispatch(deleteObsoleteCopies);
  return stopCleanup;
}
