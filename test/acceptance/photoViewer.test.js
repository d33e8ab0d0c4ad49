import { fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { PATONES_PHOTOS } from "../../dev/buildDetailScenario";
import { IMAGE_LOAD_TIMEOUT_MS } from "../../src/features/detail/viewer/PhotoPage";
import { getLivePhotos } from "../../src/visits/visitRecord";
import { fireImageError, fireImageLoad } from "../helpers/imageEvents";
import { advanceTime } from "../helpers/renderApp";
import { renderDetail } from "../helpers/renderDetail";

const [FIRST_ID, SECOND_ID, THIRD_ID] = PATONES_PHOTOS.map(({ id }) => id);

async function openPhoto(position, photoCount) {
  const app = await renderDetail({ visit: { photos: PATONES_PHOTOS.slice(0, photoCount) } });
  await app.pressButton(`Photo ${position} of ${photoCount}`);
  const readPhotoIds = async () => getLivePhotos(await app.readStoredVisit()).map(({ id }) => id);
  return { ...app, readPhotoIds };
}

test("opens on the tapped photo", async () => {
  await openPhoto(2, 3);

  expect(screen.getByText("Photo 2 of 3")).toBeOnTheScreen();
});

test("VoiceOver's increment action shows the next photo", async () => {
  await openPhoto(2, 3);

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(await screen.findByText("Photo 3 of 3")).toBeOnTheScreen();
});

test("Make first moves the shown photo to the front", async () => {
  const { pressButton, readPhotoIds } = await openPhoto(3, 3);

  await pressButton("Make first");

  expect(await readPhotoIds()).toEqual([THIRD_ID, FIRST_ID, SECOND_ID]);
  expect(screen.getByText("Photo 1 of 3")).toBeOnTheScreen();
});

test("Remove removes the shown photo and shows the next one", async () => {
  const { pressButton, readPhotoIds } = await openPhoto(2, 3);

  await pressButton("Remove");

  expect(await readPhotoIds()).toEqual([FIRST_ID, THIRD_ID]);
  expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
});

test("Undo returns a removed photo to its position", async () => {
  const { pressButton, readPhotoIds } = await openPhoto(2, 3);
  await pressButton("Remove");

  await pressButton("Undo");

  expect(await readPhotoIds()).toEqual([FIRST_ID, SECOND_ID, THIRD_ID]);
});

test.each(["Close", "Remove"])("%s on the only photo returns to Detail", async (buttonName) => {
  const { pressButton } = await openPhoto(1, 1);

  await pressButton(buttonName);

  expect(screen.getByRole("button", { name: "Add photo" })).toBeOnTheScreen();
});

describe("a slow vertical drag", () => {
  const STEP_DURATION_MS = 500;

  async function dragPhoto(translationY) {
    const start = {
      absoluteX: 0,
      absoluteY: 0,
      translationX: 0,
      translationY: 0,
      velocityX: 0,
      velocityY: translationY,
    };
    const end = { ...start, absoluteY: translationY, translationY, velocityY: 0 };
    for (const [callbackName, event] of Object.entries({ onStart: start, onUpdate: end, onEnd: end })) {
      getByGestureTestId("pan").handlers[callbackName](event);
      await advanceTime(STEP_DURATION_MS);
    }
  }

  test("of 200 pt downward returns to Detail", async () => {
    await openPhoto(1, 1);

    await dragPhoto(200);

    expect(screen.getByRole("button", { name: "Add photo" })).toBeOnTheScreen();
  });

  test.each([40, -200])("of %d pt leaves the viewer open", async (translationY) => {
    await openPhoto(1, 1);

    await dragPhoto(translationY);

    expect(screen.getByRole("button", { name: "Close" })).toBeOnTheScreen();
  });
});

describe("the load failure message", () => {
  const MESSAGE = "This photo couldn’t be loaded";

  test("follows an image error", async () => {
    await openPhoto(1, 1);

    fireImageError(screen.getByTestId("viewer-image"));

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test("follows a timeout when the image emits no event", async () => {
    await openPhoto(1, 1);

    await advanceTime(IMAGE_LOAD_TIMEOUT_MS);

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test("disappears when the image loads after the timeout", async () => {
    await openPhoto(1, 1);
    await advanceTime(IMAGE_LOAD_TIMEOUT_MS);

    fireImageLoad(screen.getByTestId("viewer-image"));

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});
