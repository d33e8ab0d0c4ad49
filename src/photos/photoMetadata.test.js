import { findClosestAssetId } from "./photoMetadata";

test.each([
  ["matches a time that differs by rounding", 5300, 5301, "asset"],
  ["matches a time that lacks its fraction of a second", 5000, 5700, "asset"],
  ["matches an asset that lacks its fraction of a second", 5700, 5000, "asset"],
  ["rejects another photo taken in the same second", 5300, 5700, null],
  ["rejects another photo taken in the next second", 5000, 6000, null],
])("findClosestAssetId %s", (description, creationTimeMs, assetCreationTime, expectedId) => {
  expect(findClosestAssetId([{ id: "asset", creationTime: assetCreationTime }], creationTimeMs)).toBe(expectedId);
});
