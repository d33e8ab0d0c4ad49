import { buildArcPath, COARSEST_LEVEL, getGridStep } from "../../../src/geo/frame/arcPaths";
import { getTopology } from "../../../src/geo/getTopology";
import { packStrings } from "../../../src/geo/packedStrings";

/** Returns the coarsest path of every arc, each followed by its reverse, as columns. */
export function buildArcPathTable(dataset) {
  const directedArcs = Array.from({ length: getTopology(dataset).arcCount }, (_, index) => [index, ~index]).flat();
  const arcPaths = directedArcs.map((arc) => buildArcPath(dataset, arc, COARSEST_LEVEL, getGridStep(COARSEST_LEVEL)));
  return {
    xs: arcPaths.map((arcPath) => arcPath.x),
    ys: arcPaths.map((arcPath) => arcPath.y),
    vertexCounts: arcPaths.map((arcPath) => arcPath.vertexCount),
    commands: packStrings(arcPaths.map((arcPath) => arcPath.commands)),
  };
}
