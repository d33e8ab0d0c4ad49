import { createSquaresDataset, EAST_CODE, WEST_CODE } from "../../../../test/helpers/createSquaresDataset";
import { resolvePosition } from "./resolvePosition";

const dataset = createSquaresDataset();

// 0.001 degrees is 111 m.
test.each([
  ["a fix whose accuracy stops short of the border", { latitude: 0.5, longitude: 1.001, accuracy: 100 }, [EAST_CODE]],
  ["a precise fix within the coast tolerance", { latitude: -0.001, longitude: 0.5, accuracy: 10 }, [WEST_CODE]],
])("%s is certain", (_description, position, candidateCodes) => {
  expect(resolvePosition(dataset, position)).toEqual({ candidateCodes, isCertain: true });
});

test("a fix whose accuracy crosses a border lists the containing municipality first", () => {
  const result = resolvePosition(dataset, { latitude: 0.5, longitude: 1.001, accuracy: 120 });

  expect(result).toEqual({ candidateCodes: [EAST_CODE, WEST_CODE], isCertain: false });
});

test("a coarse fix at sea offers the municipality in range without asserting it", () => {
  const result = resolvePosition(dataset, { latitude: -0.02, longitude: 0.5, accuracy: 3000 });

  expect(result).toEqual({ candidateCodes: [WEST_CODE], isCertain: false });
});

test("a precise fix at sea has no candidate", () => {
  expect(resolvePosition(dataset, { latitude: -0.02, longitude: 0.5, accuracy: 10 }).candidateCodes).toEqual([]);
});
