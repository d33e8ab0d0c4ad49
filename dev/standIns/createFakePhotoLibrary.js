import { findClosestAssetId } from "../../src/photos/photoMetadata";
import { buildSampleAssets } from "../samplePhotos/buildSampleAssets";
import { createSampleImageUri } from "../samplePhotos/createSampleImageUri";
import { createEmitter } from "./createEmitter";

function compareByCreationTime(first, second) {
  return (first.creationTime ?? Number.MIN_SAFE_INTEGER) - (second.creationTime ?? Number.MIN_SAFE_INTEGER);
}

/**
 * An in-memory photo library.
 *
 * - `permission`: the current permission. `requestResult`: the answer to the system prompt.
 * - `assets`: `[{ id, creationTime, location, isUnreadable? }]`, or a function of `{ dataset }` that returns them.
 * - `limitedAssetIds`: the assets that limited access exposes; all when omitted. The limited picker adds the rest.
 * - `listFailureCount`: how many `listAssets` calls reject before one succeeds.
 * - `pauseAfterLocationCount`: later location requests stay pending until `resume()`.
 */
export function createFakePhotoLibrary(options = {}, { dataset } = {}) {
  const { assets = () => buildSampleAssets(dataset), requestResult = "granted", pauseAfterLocationCount } = options;
  let { permission = "undetermined", limitedAssetIds, listFailureCount = 0 } = options;
  const { subscribe, emit } = createEmitter();
  const locationRequestIds = [];
  let assetsById = null;
  let sortedAssets = null;
  let resume;
  const resumed = new Promise((resolve) => {
    resume = resolve;
  });

  function getAssetsById() {
    assetsById ??= new Map((Array.isArray(assets) ? assets : assets({ dataset })).map((asset) => [asset.id, asset]));
    return assetsById;
  }

  function isAccessible(assetId) {
    return permission === "granted" || (permission === "limited" && (limitedAssetIds?.includes(assetId) ?? true));
  }

  function findAsset(assetId) {
    return isAccessible(assetId) ? getAssetsById().get(assetId) : undefined;
  }

  function getSortedAssets() {
    sortedAssets ??= [...getAssetsById().values()].filter(({ id }) => isAccessible(id)).sort(compareByCreationTime);
    return sortedAssets;
  }

  function notifyChange() {
    sortedAssets = null;
    emit();
  }

  return {
    getPermission: async () => permission,

    async requestPermission() {
      if (permission === "undetermined") {
        permission = requestResult;
        sortedAssets = null;
      }
      return permission;
    },

    async presentLimitedPicker() {
      setTimeout(() => {
        limitedAssetIds = undefined;
        notifyChange();
      }, 0);
    },

    subscribe,

    async listAssets({ cursor, limit }) {
      if (listFailureCount > 0) {
        listFailureCount -= 1;
        throw new Error("The photo library is unavailable.");
      }
      const startIndex = cursor ?? 0;
      const page = getSortedAssets().slice(startIndex, startIndex + limit);
      return {
        assets: page.map(({ id, creationTime = null }) => ({ id, creationTime })),
        // As on the phone, a page starts with the last asset of the previous one.
        nextCursor: page.length < limit ? null : startIndex + Math.max(limit - 1, 1),
      };
    },

    async getAssetLocation(assetId) {
      locationRequestIds.push(assetId);
      if (locationRequestIds.length > (pauseAfterLocationCount ?? Infinity)) {
        await resumed;
      }
      const asset = findAsset(assetId);
      if (!asset || asset.isUnreadable) {
        throw new Error(`Asset not found: ${assetId}`);
      }
      return asset.location ?? null;
    },

    hasAsset: async (assetId) => findAsset(assetId) !== undefined,

    getAssetCreationTime: async (assetId) => findAsset(assetId)?.creationTime ?? null,

    findAssetIdByCreationTime: async (creationTimeMs) => findClosestAssetId(getSortedAssets(), creationTimeMs),

    getAssetUri: (assetId) => createSampleImageUri(assetId, { isCoastal: assetsById?.get(assetId)?.isCoastal }),

    // Controls for tests and scenarios.
    locationRequestIds,
    resume,

    addAsset(asset) {
      getAssetsById().set(asset.id, asset);
      notifyChange();
    },

    deleteAsset(assetId) {
      getAssetsById().delete(assetId);
      notifyChange();
    },

    setPermission(nextPermission) {
      permission = nextPermission;
      sortedAssets = null;
    },
  };
}
