import { createTestStore } from "../../test/helpers/createTestStore";
import { testDataset } from "../../test/helpers/testDataset";
import { allDataDeleted } from "./allDataDeleted";
import { addRecentPlace, MAX_RECENT_PLACE_COUNT, selectRecentPlaces } from "./recentSearchesSlice";

function buildPlace(label, municipalityCode = "33008") {
  return { label, kind: "entity", placeType: "hamlet", municipalityCode };
}

function createStoreWithChoices(places) {
  const store = createTestStore();
  places.forEach((place) => store.dispatch(addRecentPlace(place)));
  return store;
}

function getRecentLabels(store) {
  return selectRecentPlaces(store.getState(), testDataset).map((place) => place.label);
}

test("choosing a place again moves it to the front", () => {
  const store = createStoreWithChoices([buildPlace("Bulnes"), buildPlace("Sotres"), buildPlace("Bulnes")]);

  expect(getRecentLabels(store)).toEqual(["Bulnes", "Sotres"]);
});

test("places with one name in two municipalities are both kept", () => {
  const store = createStoreWithChoices([buildPlace("Mieres", "33037"), buildPlace("Mieres", "17105")]);

  expect(getRecentLabels(store)).toEqual(["Mieres", "Mieres"]);
});

test("a choice beyond the limit drops the oldest", () => {
  const labels = Array.from({ length: MAX_RECENT_PLACE_COUNT + 1 }, (_value, index) => `Hamlet ${index}`);

  const store = createStoreWithChoices(labels.map((label) => buildPlace(label)));

  expect(getRecentLabels(store)).toEqual(labels.slice(1).reverse());
});

test("a place in an unknown municipality is not listed", () => {
  expect(getRecentLabels(createStoreWithChoices([buildPlace("Merged", "99999")]))).toEqual([]);
});

test("deleting all data clears the recent places", () => {
  const store = createStoreWithChoices([buildPlace("Bulnes")]);

  store.dispatch(allDataDeleted());

  expect(getRecentLabels(store)).toEqual([]);
});
