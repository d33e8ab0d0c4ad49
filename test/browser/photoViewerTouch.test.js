import { openApp } from "../helpers/browser";
import { createTouchInput } from "../helpers/touchInput";
import { waitUntilIdle } from "../helpers/waitUntilIdle";

const SCREEN_WIDTH = 390;
const SCREEN_CENTER = { x: SCREEN_WIDTH / 2, y: 422 };
const SLOW_DRAG_STEP_COUNT = 50;

async function openSecondPhoto() {
  const { page, session } = await openApp({ scenario: "detail-photo-viewer" });
  await page.getByText("Photo 2 of 5").waitFor();
  await page.waitForLoadState("networkidle");
  await waitUntilIdle(page);
  return { page, touch: createTouchInput({ page, session }) };
}

test.each([
  ["left", 350, -300, "Photo 3 of 5"],
  ["right", 40, 300, "Photo 1 of 5"],
])("a swipe to the %s shows the adjacent photo", async (direction, startX, translationX, expectedTitle) => {
  const { page, touch } = await openSecondPhoto();

  await touch.pan({ ...SCREEN_CENTER, x: startX }, { x: translationX, y: 0 });

  await page.getByText("Photo 2 of 5").waitFor({ state: "detached" });
  expect(await page.getByText(/^Photo \d of 5$/).textContent()).toBe(expectedTitle);
});

test("a pinch enlarges the photo", async () => {
  const { page, touch } = await openSecondPhoto();

  await touch.pinch(SCREEN_CENTER, { startRadius: 25, endRadius: 200 });

  const widths = await page
    .locator("img")
    .evaluateAll((images) => images.map((image) => image.getBoundingClientRect().width));
  expect(Math.max(...widths)).toBeGreaterThan(1.5 * SCREEN_WIDTH);
});

test("a drag downward returns to Detail", async () => {
  const { page, touch } = await openSecondPhoto();

  await touch.pan(SCREEN_CENTER, { x: 0, y: 200 }, SLOW_DRAG_STEP_COUNT);

  await page.getByText("Photo 2 of 5").waitFor({ state: "detached" });
  expect(await page.getByRole("heading", { name: "Patones" }).isVisible()).toBe(true);
});
