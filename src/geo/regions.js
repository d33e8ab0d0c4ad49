import { getViewPoint } from "./frame/rects";
import { getMercatorLatitude, getMercatorY } from "./projection";

// Conversions for a map without the Canaries inset. A camera is { x, y, scale }: the Mercator point at the centre of
// the view, with y growing south, and points per degree. `size` is the view's { width, height } in points.

/** Returns the coordinate at a point of the view. */
export function convertPointToCoordinate({ x, y }, camera, size) {
  return {
    latitude: getMercatorLatitude(-camera.y - (y - size.height / 2) / camera.scale),
    longitude: camera.x + (x - size.width / 2) / camera.scale,
  };
}

/** Returns the point of the view that shows a coordinate. */
export function convertCoordinateToPoint({ latitude, longitude }, camera, size) {
  return getViewPoint({ x: longitude, y: -getMercatorY(latitude) }, camera, size);
}

/** Returns the [west, south, east, north] box that the view shows. */
export function convertCameraToBbox(camera, size) {
  const southWest = convertPointToCoordinate({ x: 0, y: size.height }, camera, size);
  const northEast = convertPointToCoordinate({ x: size.width, y: 0 }, camera, size);
  return [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude];
}

export function convertCameraToRegion(camera, size) {
  const [west, south, east, north] = convertCameraToBbox(camera, size);
  return {
    latitude: getMercatorLatitude(-camera.y),
    longitude: camera.x,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertRegionToCamera(region, size) {
  return { x: region.longitude, y: -getMercatorY(region.latitude), scale: size.width / region.longitudeDelta };
}
