import { getPhotoIndex } from "../photos/photoIndex";
import { eraseRecord } from "../visits/visitEdits";
import { allDataDeleted } from "./allDataDeleted";
import { removeQuarantinedData } from "./persistence/quarantine";
import { syncNow } from "./syncActions";
import { wikipediaApi } from "./wikipediaApi";
import { writeVisits } from "./writeVisits";

/**
 * Replaces every visit with a blank tombstone and removes all other user data from this device. The sync run that
 * pushes the tombstones, now or later, also removes other installations' files.
 * Rejects, after every other step has run, when a local file or a storage key cannot be removed.
 */
export function deleteAllData() {
  return async (dispatch, getState, services) => {
    // Only a visit that this device knows can get a tombstone.
    await dispatch(syncNow());

    dispatch(
      writeVisits("deleteAll", (records, now) => Object.values(records).map((record) => eraseRecord(record, now))),
    );
    dispatch(allDataDeleted());
    dispatch(wikipediaApi.util.resetApiState());
    // Not awaited: the pending state is persisted, so a push that fails or is interrupted is repeated later.
    dispatch(syncNow());

    const steps = [
      getPhotoIndex(services).clear(),
      removeQuarantinedData(services.storage),
      services.photoFiles.deleteAllCopies(),
      services.photoFiles.clearImageCache(),
      services.files.clearCache(),
    ];
    const failure = (await Promise.allSettled(steps)).find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  };
}
