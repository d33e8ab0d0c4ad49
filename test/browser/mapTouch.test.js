import { INSET_RECT, projectCoordinate } from "../../src/geo/projection";
import { openApp } from "../helpers/browser";
import { testDataset } from "../helpers/testDataset";
import { createTouchInput } from "../helpers/touchInput";
import { waitUntilIdle } from "../helpers/waitUntilIdle";

const MAINLAND_UNIT = { code: "10037", name: "Cáceres", area: "on the mainland" };
const INSET_UNIT = { code: "35017", name: "Puerto del Rosario", area: "in the inset" };
const PINCH = { startRadius: 25, endRadius: 200 };

async function openMap(options) {
  const { page, session, problems } = await openApp(options);
  const overview = page.getByTestId("map-overview");
  await overview.waitFor();
  await waitUntilIdle(page);
  const touch = createTouchInput({ page, session });

  /** Returns where a unit's label point is drawn, and the scale, from the box of the inset's frame. */
  async function locateUnit(code) {
    const box = await overview.getByTestId("map-inset").evaluate((rect) => rect.getBoundingClientRect().toJSON());
    const scale = box.width / (INSET_RECT.right - INSET_RECT.left);
    const { x, y } = projectCoordinate(testDataset.getMunicipality(code).labelPoint);
    return { point: { x: box.x + (x - INSET_RECT.left) * scale, y: box.y + (y - INSET_RECT.top) * scale }, scale };
  }

  /** Runs `performGesture` and waits until a new settled frame has replaced the previous one. */
  async function settleAfter(performGesture) {
    const previousFrame = await page.$("[data-testid=map-settled]");
    await performGesture();
    await previousFrame?.waitForElementState("hidden");
    await page.getByTestId("map-settled").waitFor();
  }

  return { page, problems, touch, locateUnit, settleAfter };
}

const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

describe.each([MAINLAND_UNIT, INSET_UNIT])("$area", ({ code, name }) => {
  test("a pinch zooms about the fingers", async () => {
    const { touch, locateUnit, settleAfter, problems } = await openMap();
    const before = await locateUnit(code);

    await settleAfter(() => touch.pinch(before.point, PINCH));

    const after = await locateUnit(code);
    expect(after.scale).toBeGreaterThan(before.scale * 3);
    expect(getDistance(after.point, before.point)).toBeLessThan(20);
    expect(problems).toEqual([]);
  });

  test("a pan moves the zoomed map with the finger", async () => {
    const { touch, locateUnit, settleAfter } = await openMap();
    await settleAfter(async () => touch.pinch((await locateUnit(code)).point, PINCH));
    const { point } = await locateUnit(code);

    await settleAfter(() => touch.pan(point, { x: 60, y: -120 }));

    // The first step of the finger only activates the gesture.
    expect(getDistance((await locateUnit(code)).point, { x: point.x + 60, y: point.y - 120 })).toBeLessThan(20);
  });

  test("a tap shows the card and marks nothing", async () => {
    const { page, touch, locateUnit } = await openMap();

    await touch.tap((await locateUnit(code)).point);

    expect(await page.getByTestId("municipality-card").innerText()).toMatch(new RegExp(`${name}.*Not visited`, "s"));
  });

  test("a long press marks, and the mark survives a reload", async () => {
    const { page, touch, locateUnit } = await openMap();

    await touch.holdUntil((await locateUnit(code)).point, page.getByRole("heading", { name }).first());
    await page.waitForFunction((storedCode) => JSON.stringify(globalThis.localStorage).includes(storedCode), code);
    await page.reload();

    await page.getByTestId(`map-fill-${testDataset.getProvinceCode(code)}`).waitFor();
    expect(await page.getByLabel("1 of 8,220 municipalities").count()).toBe(1);
  });
});

test("the map takes touches while the card is open", async () => {
  const { page, touch, locateUnit } = await openMap();
  await touch.tap((await locateUnit(INSET_UNIT.code)).point);
  await page.getByRole("heading", { name: INSET_UNIT.name }).waitFor();

  await touch.tap((await locateUnit(MAINLAND_UNIT.code)).point);

  await page.getByRole("heading", { name: MAINLAND_UNIT.name }).waitFor();
  expect(await page.getByRole("heading", { name: INSET_UNIT.name }).count()).toBe(0);
});

test("dragging the card down closes it", async () => {
  const { page, touch, locateUnit } = await openMap();
  await touch.tap((await locateUnit(MAINLAND_UNIT.code)).point);
  const heading = page.getByRole("heading", { name: MAINLAND_UNIT.name });
  await heading.waitFor();
  await waitUntilIdle(page);
  const { x, y } = await heading.boundingBox();

  await touch.pan({ x, y }, { x: 0, y: 170 });

  await heading.waitFor({ state: "detached" });
  expect(await page.getByRole("button", { name: "Search" }).count()).toBe(1);
});

test("holding the card's button marks", async () => {
  const { page, touch, locateUnit } = await openMap();
  await touch.tap((await locateUnit(MAINLAND_UNIT.code)).point);
  const button = page.getByRole("button", { name: "Hold to mark as visited" });
  await button.waitFor();
  await waitUntilIdle(page);
  const { x, y } = await button.boundingBox();

  await touch.holdUntil({ x: x + 40, y: y + 26 }, page.getByRole("button", { name: /^Unmark/ }));

  expect(await page.getByLabel("1 of 8,220 municipalities").count()).toBe(1);
});

test("with Reduce Motion, a focused municipality fades in and its card opens", async () => {
  const { page } = await openMap({ scenario: "map-card-unvisited" });
  await page.emulateMedia({ reducedMotion: "reduce" });

  await page.reload();

  await page.getByTestId("map-settled").waitFor();
  await page.waitForFunction((map) => map.style.opacity === "1", await page.getByLabel("Map of Spain").elementHandle());
  await waitUntilIdle(page);
  const { y, height } = await page.getByTestId("municipality-card").boundingBox();
  expect(y + height).toBeLessThan(page.viewportSize().height);
});
