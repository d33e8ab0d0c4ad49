import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from "expo-media-library";
import { CREATION_TIME_TOLERANCE_MS, findClosestAssetId, ROUNDING_MARGIN_MS } from "../photos/photoMetadata";

function parsePermission({ status, accessPrivileges }) {
  return accessPrivileges === "limited" ? "limited" : status;
}

function createImageQuery() {
  return new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE).orderBy(AssetField.CREATION_TIME);
}

/**
 * A query fetches every row that its offset skips, so pages advance by creation time. The offset only advances through
 * a run of assets whose creation time is equal or null.
 */
function getNextCursor({ minCreationTime, offset }, assets) {
  const lastCreationTime = assets[assets.length - 1].creationTime;
  const nextMinCreationTime = lastCreationTime === null ? -Infinity : lastCreationTime - ROUNDING_MARGIN_MS;
  return nextMinCreationTime > minCreationTime
    ? { minCreationTime: nextMinCreationTime, offset: 0 }
    : { minCreationTime, offset: offset + assets.length };
}

/** Releases the native object at once, because a scan creates them faster than the garbage collector frees them. */
async function readAsset(assetId, readProperty) {
  const asset = new Asset(assetId);
  try {
    return await readProperty(asset);
  } finally {
    asset.release();
  }
}

/** Resolves to null for an asset that is deleted or outside the limited selection. */
async function findAssetMetadata(assetId) {
  try {
    return { creationTime: await readAsset(assetId, (asset) => asset.getCreationTime()) };
  } catch (error) {
    if (error.code === "ERR_ASSET_NOT_FOUND") {
      return null;
    }
    throw error;
  }
}

/** Reads metadata only. `getInfo`, `getUri` and `getExif` can download an original from iCloud and are never called. */
export function createPhotoLibraryAdapter() {
  return {
    getPermission: async () => parsePermission(await getPermissionsAsync()),

    requestPermission: async () => parsePermission(await requestPermissionsAsync()),

    /** Resolves when the picker opens. A changed selection is reported through `subscribe`. */
    presentLimitedPicker: () => presentPermissionsPicker(),

    subscribe(listener) {
      const subscription = addListener(() => listener());
      return () => subscription.remove();
    },

    /** Returns one page of images, oldest first. Consecutive pages can repeat an asset. */
    async listAssets({ cursor, limit }) {
      const position = cursor ?? { minCreationTime: -Infinity, offset: 0 };
      const query = createImageQuery().offset(position.offset).limit(limit);
      if (Number.isFinite(position.minCreationTime)) {
        query.gte(AssetField.CREATION_TIME, position.minCreationTime);
      }
      const rows = await query.exeForMetadata();
      const assets = rows.map(({ id, creationTime }) => ({ id, creationTime: creationTime ?? null }));
      return { assets, nextCursor: assets.length < limit ? null : getNextCursor(position, assets) };
    },

    getAssetLocation: (assetId) => readAsset(assetId, (asset) => asset.getLocation()),

    hasAsset: async (assetId) => (await findAssetMetadata(assetId)) !== null,

    getAssetCreationTime: async (assetId) => (await findAssetMetadata(assetId))?.creationTime ?? null,

    async findAssetIdByCreationTime(creationTimeMs) {
      const rows = await createImageQuery()
        .gte(AssetField.CREATION_TIME, creationTimeMs - CREATION_TIME_TOLERANCE_MS)
        .lte(AssetField.CREATION_TIME, creationTimeMs + CREATION_TIME_TOLERANCE_MS)
        .exeForMetadata();
      return findClosestAssetId(rows, creationTimeMs);
    },

    // expo-image loads a `ph://` id at the size of its view.
    getAssetUri: (assetId) => assetId,
  };
}
