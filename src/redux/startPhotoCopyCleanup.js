import { addListener } from "@reduxjs/toolkit";
import { isErasedRecord } from "../visits/visitRecord";
import { setLocalPhotoFields } from "./photoActions";
import { selectHasWriteFailed } from "./storageStatusSlice";
import { syncNow } from "./syncActions";
import { selectVisitRecords } from "./visitSelectors";
import { visitsWritten } from "./visitsSlice";

// Must exceed the duration of an Undo toast.
export const COPY_CLEANUP_DELAY_MS = 30_000;

/** Only a photo's own tombstone releases its copy. An unmarked visit can return with its photos through sync. */
function hasObsoleteCopy(photo) {
  return photo.deleted && photo.thumbPath !== null;
}

function selectObsoletePhotos(state) {
  return Object.values(selectVisitRecords(state)).flatMap(({ photos }) => photos.filter(hasObsoleteCopy));
}

async function deleteObsoleteCopies(dispatch, getState, { photoFiles }) {
  const photoIds = new Set(selectObsoletePhotos(getState()).map((photo) => photo.id));
  if (photoIds.size === 0) {
    return;
  }
  // Another device may have undone a removal.
  await dispatch(syncNow());
  // A tombstone that was not saved is a live photo again at the next launch.
  if (selectHasWriteFailed(getState())) {
    return;
  }
  // A removal that happened during the sync can still be undone.
  const photos = selectObsoletePhotos(getState()).filter((photo) => photoIds.has(photo.id));
  for (const { id, municipalityCode, thumbPath } of photos) {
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
    } else if (cause !== "sync" || records.some(isErasedRecord)) {
      // A synced removal can come from such an import too, unless it is part of "Delete all data".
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
