import { getMunicipalityLocator } from "../geo/createMunicipalityLocator";
import { isProbableFlight } from "./isProbableFlight";
import { isUsableCreationTime, isUsableLocation } from "./photoMetadata";

/** Returns `indexAssets(assets)`, which records assets in table. Successive calls must be in creation order. */
export function createAssetIndexer({ dataset, photoLibrary }, table, nowMs) {
  const locator = getMunicipalityLocator(dataset);
  let previousPhoto = null;

  // The index holds no coordinates. For a photo from an earlier scan, the point of its municipality's bbox nearest
  // to otherLocation gives a lower bound of the distance.
  function estimateLocation({ municipalityCode }, otherLocation) {
    if (!otherLocation || !dataset.hasMunicipality(municipalityCode)) {
      return null;
    }
    const [west, south, east, north] = dataset.getMunicipality(municipalityCode).bbox;
    return {
      latitude: Math.min(Math.max(otherLocation.latitude, south), north),
      longitude: Math.min(Math.max(otherLocation.longitude, west), east),
    };
  }

  function isFlightBetween(firstPhoto, secondPhoto) {
    const origin = firstPhoto.location ?? estimateLocation(firstPhoto.entry, secondPhoto.location);
    const destination = secondPhoto.location ?? estimateLocation(secondPhoto.entry, firstPhoto.location);
    if (!origin || !destination) {
      return false;
    }
    return isProbableFlight(
      { creationTime: firstPhoto.entry.creationTime, location: origin },
      { creationTime: secondPhoto.entry.creationTime, location: destination },
    );
  }

  function flagFlight(photo) {
    if (!photo.entry.hasLocation || !isUsableCreationTime(photo.entry.creationTime, nowMs)) {
      return;
    }
    if (previousPhoto && isFlightBetween(previousPhoto, photo)) {
      table.updateEntry(previousPhoto.entry, { isProbableFlight: true });
      table.updateEntry(photo.entry, { isProbableFlight: true });
    }
    previousPhoto = photo;
  }

  function addAsset(asset, location) {
    const hasLocation = isUsableLocation(location);
    const entry = {
      assetId: asset.id,
      creationTime: asset.creationTime,
      municipalityCode: hasLocation ? locator.findMunicipalityCodeWithTolerance(location) : null,
      hasLocation,
      isProbableFlight: false,
    };
    table.addEntry(entry);
    flagFlight({ entry, location });
  }

  function refreshEntry(entry, { creationTime }) {
    if (entry.creationTime !== creationTime) {
      table.updateEntry(entry, { creationTime });
    }
    flagFlight({ entry, location: null });
  }

  /** The result omits an asset whose read fails. It stays out of the index, so the next scan tries it again. */
  async function readLocations(assets) {
    const locationsById = new Map();
    await Promise.all(
      assets.map(({ id }) =>
        photoLibrary.getAssetLocation(id).then(
          (location) => locationsById.set(id, location),
          () => null,
        ),
      ),
    );
    return locationsById;
  }

  return async function indexAssets(assets) {
    const locationsById = await readLocations(assets.filter(({ id }) => !table.getEntry(id)));
    assets.forEach((asset) => {
      const entry = table.getEntry(asset.id);
      if (entry) {
        refreshEntry(entry, asset);
      } else if (locationsById.has(asset.id)) {
        addAsset(asset, locationsById.get(asset.id));
      }
    });
  };
}
