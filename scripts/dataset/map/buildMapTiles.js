import { mergeBboxes } from "../../../src/geo/bbox";
import { DETAIL_LEVELS } from "../../../src/geo/detailLevels";
import { BORDER_KINDS, buildBorderFragments, buildPolygonFragments } from "../../../src/geo/frame/fragments";
import { getTopology } from "../../../src/geo/getTopology";
import { projectBox } from "../../../src/geo/projection";

const TOLERANCES_PER_TILE = 150;
const MIN_TILE_DEGREES = 0.2;
const WHOLE_EARTH = [[-180, -90, 180, 90]];

/** Adds the world rectangle of `bboxes` to each fragment. SVG path data needs no space before a minus sign. */
function createTiles(fragments, bboxes) {
  const rect = projectBox(mergeBboxes(bboxes));
  return fragments.map((fragment) => ({ ...rect, ...fragment, commands: fragment.commands.replaceAll(" -", "-") }));
}

/** Returns the fragments of `level` by kind: the land by province, and the borders by cells of a square grid. */
export function buildMapTiles(dataset, level) {
  const topology = getTopology(dataset);
  const cellSize = Math.max(DETAIL_LEVELS[level].tolerance * TOLERANCES_PER_TILE, MIN_TILE_DEGREES);

  const arcIndicesByCell = {};
  for (let arcIndex = 0; arcIndex < topology.arcCount; arcIndex += 1) {
    const [west, south, east, north] = topology.getArcBbox(arcIndex);
    const cell = `${Math.floor((west + east) / 2 / cellSize)},${Math.floor((south + north) / 2 / cellSize)}`;
    arcIndicesByCell[cell] ??= [];
    arcIndicesByCell[cell].push(arcIndex);
  }

  const land = dataset.getProvinces().flatMap((province) => {
    const polygons = topology.getProvincePolygons(province.code);
    const fragments = buildPolygonFragments(dataset, polygons, { level, bboxes: WHOLE_EARTH });
    return createTiles(fragments, polygons.flat().map(topology.getRingBbox));
  });

  const tilesByKind = { land, municipality: [], province: [], coast: [] };
  for (const cell of Object.keys(arcIndicesByCell).sort()) {
    const arcIndices = arcIndicesByCell[cell];
    const fragmentsByKind = buildBorderFragments(dataset, arcIndices, level);
    for (const kind of BORDER_KINDS) {
      tilesByKind[kind].push(...createTiles(fragmentsByKind[kind], arcIndices.map(topology.getArcBbox)));
    }
  }
  return tilesByKind;
}
