import { getTopology } from "./getTopology";

const CELLS_PER_DEGREE = 10;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1;

/**
 * Returns getCandidateIndices(longitude, latitude): the municipalities whose bbox intersects the point's grid cell,
 * in code order. One R-tree search serves every later point of a cell. Only cells near land are kept, about 7,000.
 */
export function createCandidateGrid(dataset) {
  const { findMunicipalityIndices } = getTopology(dataset);
  const indicesByCell = new Map();

  return function getCandidateIndices(longitude, latitude) {
    const column = Math.floor(longitude * CELLS_PER_DEGREE);
    const row = Math.floor(latitude * CELLS_PER_DEGREE);
    const cellKey = row * COLUMN_COUNT + column;
    let indices = indicesByCell.get(cellKey);
    if (indices === undefined) {
      indices = findMunicipalityIndices([column, row, column + 1, row + 1].map((edge) => edge / CELLS_PER_DEGREE));
      if (indices.length > 0) indicesByCell.set(cellKey, indices);
    }
    return indices;
  };
}
