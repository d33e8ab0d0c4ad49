import { geoDistance } from "d3-geo";
import { calculateDistance } from "./distance";

test("calculateDistance agrees with d3-geo from Madrid to Las Palmas", () => {
  const expectedDistance = geoDistance([-3.7, 40.42], [-15.42, 28.1]) * 6_371_009;

  const distance = calculateDistance({ latitude: 40.42, longitude: -3.7 }, { latitude: 28.1, longitude: -15.42 });

  expect(distance).toBeCloseTo(expectedDistance, 0);
});
