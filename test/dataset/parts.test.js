import { partLoaders } from "../../dev/generated";
import { describeWithFullDataset } from "../helpers/testDataset";

// Hermes compiles each later element of an array literal to instructions, five times the size of its data.
const MAX_ARRAY_LENGTH = 65_535;
// One character outside ASCII doubles the size of a whole string.
const MAX_NON_ASCII_TEXT_LENGTH = 500_000;

function containsValue(value, isMatch) {
  if (isMatch(value)) return true;
  return typeof value === "object" && Object.values(value ?? {}).some((child) => containsValue(child, isMatch));
}

function findPartNames(isMatch) {
  return Object.keys(partLoaders).filter((partName) => containsValue(partLoaders[partName](), isMatch));
}

describeWithFullDataset("the parts of the full dataset", () => {
  test("no array is too long for a Hermes literal buffer", () => {
    expect(findPartNames((value) => Array.isArray(value) && value.length > MAX_ARRAY_LENGTH)).toEqual([]);
  });

  test("every long text is ASCII", () => {
    const isLongText = (value) => typeof value === "string" && value.length > MAX_NON_ASCII_TEXT_LENGTH;

    expect(findPartNames((value) => isLongText(value) && /\P{ASCII}/u.test(value))).toEqual([]);
  });
});
