import { createArcPathBuilder, getGridStep } from "../../../src/geo/frame/arcPaths";
import { getTopology } from "../../../src/geo/getTopology";
import { packStrings } from "../../../src/geo/packedStrings";

/** Returns the path of every arc at `level`, each followed by its reverse, as columns. The two share a vertex count. */
export function buildArcPathTable(dataset, level) {
  const directedArcs = Array.from({ length: getTopology(dataset).arcCount }, (_, index) => [index, ~index]).flat();
  const arcPaths = directedArcs.map(createArcPathBuilder(dataset, level, getGridStep(level)));
  return {
    xs: arcPaths.map((arcPath) => arcPath.x),
    ys: arcPaths.map((arcPath) => arcPath.y),
    vertexCounts: arcPaths.filter((_, entry) => entry % 2 === 0).map((arcPath) => arcPath.vertexCount),
    commands: packStrings(arcPaths.map((arcPath) => arcPath.commands)),
  };
}
