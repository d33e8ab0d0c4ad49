// A bbox is [west, south, east, north] in degrees.

/** Returns the bbox of flat coordinates. */
export function calculateBbox(coordinates) {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    const longitude = coordinates[offset];
    const latitude = coordinates[offset + 1];
    if (longitude < west) west = longitude;
    if (longitude > east) east = longitude;
    if (latitude < south) south = latitude;
    if (latitude > north) north = latitude;
  }
  return [west, south, east, north];
}

export function mergeBboxes(bboxes) {
  return calculateBbox(bboxes.flat());
}

export function doBboxesIntersect(first, second) {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];
}
