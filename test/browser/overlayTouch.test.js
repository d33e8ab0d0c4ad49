import { openApp } from "../helpers/browser";
import { createTouchInput } from "../helpers/touchInput";
import { waitUntilIdle } from "../helpers/waitUntilIdle";

/** Where the scenario shows its selected municipality, Torrelaguna. */
const FOCUS_POINT = { x: 195, y: 380 };

async function openOverlay() {
  const { page, session, problems } = await openApp({ scenario: "overlay-no-tiles" });
  await page.getByRole("button", { name: "Show all of Spain" }).waitFor();
  await waitUntilIdle(page);
  return { page, problems, touch: createTouchInput({ page, session }) };
}

/** Queries and measures in one step, because the selection mounts again each time the camera settles. */
function measureSelection(page) {
  return page.evaluate(() =>
    document.querySelector("[data-testid=overlay-selection]").getBoundingClientRect().toJSON(),
  );
}

test("a drag moves the polygons", async () => {
  const { page, touch } = await openOverlay();
  const initialBox = await measureSelection(page);

  await touch.pan(FOCUS_POINT, { x: 120, y: 0 });

  expect((await measureSelection(page)).x - initialBox.x).toBeGreaterThan(60);
});

test("a pinch enlarges the polygons", async () => {
  const { page, touch } = await openOverlay();
  const initialBox = await measureSelection(page);

  await touch.pinch(FOCUS_POINT, { startRadius: 40, endRadius: 200 });

  expect((await measureSelection(page)).width).toBeGreaterThan(initialBox.width * 2);
});

test("a long press marks the municipality under the finger", async () => {
  const { page, touch, problems } = await openOverlay();

  await touch.holdUntil(FOCUS_POINT, page.getByText("Visit date"));

  expect(await page.getByRole("heading", { name: "Torrelaguna" }).last().isVisible()).toBe(true);
  expect(problems).toEqual([]);
});
