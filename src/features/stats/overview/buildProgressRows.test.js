import { buildVisit } from "../../../../dev/sampleVisits";
import { createTestStore } from "../../../../test/helpers/createTestStore";
import { testDataset } from "../../../../test/helpers/testDataset";
import { selectProvinceProgress } from "../../../redux/progressSelectors";
import { buildProgressRows } from "./buildProgressRows";

function listProgress({ order, type = "province", visitedCodes = [] }) {
  const store = createTestStore({ visits: visitedCodes.map((municipalityCode) => buildVisit({ municipalityCode })) });
  const provinceProgress = selectProvinceProgress(store.getState(), testDataset);
  const rows = buildProgressRows(provinceProgress, testDataset.getCommunities(), order);
  return rows.filter((row) => row.type === type).map((row) => row.progress);
}

function sumTotalCounts(progressRecords) {
  return progressRecords.reduce((sum, progress) => sum + progress.totalCount, 0);
}

test.each(["percentage", "name", "community"])("the province totals add up to 8,220 in the %s order", (order) => {
  expect(sumTotalCounts(listProgress({ order }))).toBe(8220);
});

test("the community totals leave out only the seven territories without a community", () => {
  expect(sumTotalCounts(listProgress({ order: "community", type: "community" }))).toBe(8213);
});

test("a community adds up the visits of its provinces", () => {
  const communities = listProgress({ order: "community", type: "community", visitedCodes: ["35016", "38038"] });

  const canaries = communities.find(({ community }) => community.code === "05");
  expect(canaries).toMatchObject({ visitedCount: 2, totalCount: 88, percentage: 2.3, isComplete: false });
});

test("the name order ignores accents", () => {
  const expectedNames = ["Ávila", "Badajoz", "Cáceres", "Cádiz", "Cantabria", "Córdoba", "Cuenca"];

  const names = listProgress({ order: "name" }).map(({ province }) => province.name);

  expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
});

test("the percentage order separates provinces whose rounded percentages are equal", () => {
  const [first, second] = listProgress({ order: "percentage", visitedCodes: ["05019", "47186"] });

  expect(first).toMatchObject({ province: { name: "Valladolid" }, percentage: 0.4 });
  expect(second).toMatchObject({ province: { name: "Ávila" }, percentage: 0.4 });
});

test("the percentage order falls back to the name order", () => {
  expect(listProgress({ order: "percentage" })).toEqual(listProgress({ order: "name" }));
});
