import { geoMercator } from "d3-geo";
import {
  convertCameraToRegion,
  convertCoordinateToPoint,
  convertPointToCoordinate,
  convertRegionToCamera,
} from "./regions";

const SIZE = { width: 400, height: 800 };
const REGION = { latitude: 36, longitude: -7, longitudeDelta: 25 };
const CAMERA = convertRegionToCamera(REGION, SIZE);
const TEIDE = { latitude: 28.27, longitude: -16.64 };

const referenceProjection = geoMercator()
  .center([REGION.longitude, REGION.latitude])
  .scale((SIZE.width / REGION.longitudeDelta) * (180 / Math.PI))
  .translate([SIZE.width / 2, SIZE.height / 2]);

test("convertCoordinateToPoint puts the Canaries where d3-geo does", () => {
  const [x, y] = referenceProjection([TEIDE.longitude, TEIDE.latitude]);

  expect(convertCoordinateToPoint(TEIDE, CAMERA, SIZE)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test("convertPointToCoordinate agrees with d3-geo", () => {
  const [longitude, latitude] = referenceProjection.invert([30, 700]);

  expect(convertPointToCoordinate({ x: 30, y: 700 }, CAMERA, SIZE)).toEqual({
    latitude: expect.closeTo(latitude, 6),
    longitude: expect.closeTo(longitude, 6),
  });
});

test("convertCameraToRegion spans the view from edge to edge", () => {
  const latitudeDelta = referenceProjection.invert([0, 0])[1] - referenceProjection.invert([0, SIZE.height])[1];

  expect(convertCameraToRegion(CAMERA, SIZE)).toEqual({
    ...REGION,
    latitude: expect.closeTo(REGION.latitude, 6),
    latitudeDelta: expect.closeTo(latitudeDelta, 6),
  });
});
