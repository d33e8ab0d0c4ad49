import { getMapLayout, HEADER_HEIGHT } from "./getMapLayout";

const PHONE = { width: 390, height: 844 };
const TABLET_PORTRAIT = { width: 820, height: 1180 };
const TABLET_LANDSCAPE = { width: 1180, height: 820 };
const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function getLayout(size, panelHeight = 0) {
  return getMapLayout({
    size,
    safeAreaInsets: SAFE_AREA_INSETS,
    headerHeight: HEADER_HEIGHT,
    hintHeight: 0,
    panelHeight,
  });
}

test("the controls stay inside the safe area", () => {
  const { column } = getLayout(PHONE);

  expect(column.top).toBeGreaterThan(SAFE_AREA_INSETS.top);
  expect(column.bottom).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.bottom);
});

test("a sheet covers the bottom edge", () => {
  expect(getLayout(PHONE, 250).contentInsets).toMatchObject({ right: 0, bottom: 250 });
});

test("a sheet whose content scrolls covers only maxPanelHeight", () => {
  const { contentInsets, maxPanelHeight } = getLayout(PHONE, 2_000);

  expect(contentInsets.bottom).toBe(maxPanelHeight);
});

test("a side panel covers the right edge", () => {
  const { column, contentInsets } = getLayout(TABLET_PORTRAIT, 250);

  expect(contentInsets.right).toBe(column.right + column.width);
});

test.each([PHONE, TABLET_PORTRAIT, TABLET_LANDSCAPE])("opening the panel leaves homeInsets alone at %j", (size) => {
  expect(getLayout(size, 250).homeInsets).toEqual(getLayout(size).homeInsets);
});
