import { calculatePercentage } from "./calculatePercentage";

test.each([
  [0, 8220, 0],
  [1559, 8220, 19],
  [2, 3, 66.7],
  [8220, 8220, 100],
  [0, 0, 0],
])("calculatePercentage(%i, %i) is %d", (visitedCount, totalCount, expected) => {
  expect(calculatePercentage(visitedCount, totalCount)).toBe(expected);
});
