import { FakeBaseMap } from "./baseMap/FakeBaseMap";
import { FakeCircle, FakeDot, FakePolygon } from "./baseMap/FakeMapShapes";

/** Returns a stand-in for AppleBaseMap. With `hasTiles: false` it shows the empty grid of a map that cannot load. */
export function createFakeBaseMap({ hasTiles = true } = {}, { dataset }) {
  function BaseMap(props) {
    return <FakeBaseMap dataset={dataset} hasTiles={hasTiles} {...props} />;
  }
  return Object.assign(BaseMap, { Polygon: FakePolygon, Circle: FakeCircle, Dot: FakeDot });
}
