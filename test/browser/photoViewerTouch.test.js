import { openApp } from "../helpers/browser";
import { createTouchInput } from "../helpers/touchInput";

const SCREEN_WIDTH = 390;
const SCREEN_CENTER = { x: SCREEN_WIDTH / 2, y: 422 };
const DRAG_FRAME_COUNT = 50;
const DRAG_POINTS_PER_FRAME = 4;

async function openSecondPhoto() {
  const { page, session } = await openApp({ scenario: "detail-photo-viewer" });
  await page.getByText("Photo 2 of 5").waitFor();
  await page.waitForLoadState("networkidle");
  return { page, session, touch: createTouchInput({ page, session }) };
}

/** The gallery picks its axis from the initial velocity, which Chromium reports only for closely timed events. */
async function dragDownward(session) {
  const startSeconds = Date.now() / 1000;
  for (let frameIndex = 0; frameIndex <= DRAG_FRAME_COUNT; frameIndex += 1) {
    await session.send("Input.dispatchTouchEvent", {
      type: frameIndex === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ ...SCREEN_CENTER, y: SCREEN_CENTER.y + frameIndex * DRAG_POINTS_PER_FRAME }],
      timestamp: startSeconds + frameIndex / 60,
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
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
  const { page, session } = await openSecondPhoto();

  await dragDownward(session);

  await page.getByText("Photo 2 of 5").waitFor({ state: "detached" });
  expect(await page.getByRole("heading", { name: "Patones" }).isVisible()).toBe(true);
});
