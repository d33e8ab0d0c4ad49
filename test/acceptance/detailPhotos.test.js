import { screen, within } from "@testing-library/react-native";
import { UNDO_DURATION_MS } from "../../components/toasts";
import { PATONES_ASSETS, PATONES_PHOTOS } from "../../dev/buildDetailScenario";
import { COPY_CLEANUP_DELAY_MS } from "../../src/redux/startPhotoCopyCleanup";
import { fireImageError } from "../helpers/imageEvents";
import { advanceTime } from "../helpers/renderApp";
import { renderDetail } from "../helpers/renderDetail";

const [FIRST_PHOTO] = PATONES_PHOTOS;
const REMOTE_PHOTO = { ...FIRST_PHOTO, assetId: "ph://other-device/L0/001", thumbPath: null };

const getSuggestions = () => screen.getAllByRole("button", { name: /^Add suggested photo/ });

describe("a visit with five photos", () => {
  test("disables Add photo and says Maximum 5 photos", async () => {
    const { services, pressButton } = await renderDetail({ visit: { photos: PATONES_PHOTOS } });

    await pressButton("Add photo");

    expect(services.photoPicker.selectionLimits).toEqual([]);
    expect(screen.getByRole("button", { name: "Add photo" })).toBeDisabled();
    expect(screen.getByText("Maximum 5 photos")).toBeOnTheScreen();
  });

  test("blocks a sixth photo from the suggestions and repeats the message in a toast", async () => {
    const { user, readStoredVisit } = await renderDetail({ visit: { photos: PATONES_PHOTOS } });

    await user.press(getSuggestions()[0]);

    expect((await readStoredVisit()).photos).toHaveLength(5);
    expect(screen.getByRole("alert", { name: "Maximum 5 photos" })).toBeOnTheScreen();
  });
});

describe("the picker", () => {
  test("is limited to the free slots", async () => {
    const { services, pressButton } = await renderDetail({ visit: { photos: PATONES_PHOTOS.slice(0, 3) } });

    await pressButton("Add photo");

    expect(services.photoPicker.selectionLimits).toEqual([2]);
  });

  test("adds a photo that survives a relaunch with no library permission and no asset id", async () => {
    const { pressButton, relaunchApp } = await renderDetail({ photoLibrary: { permission: "denied" } });
    await pressButton("Add photo");

    await relaunchApp();

    expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  });

  test("stores the library's capture time in preference to the EXIF time", async () => {
    const photos = [{ assetId: FIRST_PHOTO.assetId, creationTime: FIRST_PHOTO.creationTime + 3_600_000 }];
    const { pressButton, readStoredVisit } = await renderDetail({ photoPicker: { photos } });

    await pressButton("Add photo");

    expect((await readStoredVisit()).photos).toMatchObject([{ creationTime: FIRST_PHOTO.creationTime }]);
  });

  test("adds an asset that full library access does not cover, and shows its copy", async () => {
    const { pressButton } = await renderDetail({ photoPicker: { photos: [{ assetId: "ph://hidden/L0/001" }] } });

    await pressButton("Add photo");

    expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  });

  test("discards a copy that finishes after the visit is unmarked", async () => {
    const { services, pressButton, readStoredVisit } = await renderDetail();
    let resolveCopy;
    jest.spyOn(services.photoFiles, "saveCopy").mockReturnValue(new Promise((resolve) => (resolveCopy = resolve)));
    await pressButton("Add photo");
    await pressButton("Unmark");
    await pressButton("Unmark");

    resolveCopy("photos/late.jpg");

    expect(await readStoredVisit()).toMatchObject({ deleted: true, photos: [] });
    expect(services.photoFiles.findCopyUri("photos/late.jpg")).toBeNull();
  });

  test("leaves no temporary file", async () => {
    const { services, pressButton } = await renderDetail();

    await pressButton("Add photo");

    expect(services.photoFiles.getSavedPaths()).toHaveLength(1);
    expect(services.photoPicker.temporaryUris.size).toBe(0);
  });

  test("reports a photo that is already attached", async () => {
    const photoPicker = { photos: [{ assetId: FIRST_PHOTO.assetId }] };
    const { pressButton } = await renderDetail({ visit: { photos: [FIRST_PHOTO] }, photoPicker });

    await pressButton("Add photo");

    expect(screen.getByText("That photo is already here")).toBeOnTheScreen();
  });

  test("reports its failure", async () => {
    const { pressButton } = await renderDetail({ photoPicker: { isFailing: true } });

    await pressButton("Add photo");

    expect(screen.getByText(/A photo couldn’t be added/)).toBeOnTheScreen();
  });

  test("adds the other photos when one cannot be copied", async () => {
    const { pressButton } = await renderDetail({
      photoPicker: { photos: [{ uri: "file:///corrupt.heic" }, {}] },
      photoFiles: { unreadableUris: ["file:///corrupt.heic"] },
    });

    await pressButton("Add photo");

    expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
    expect(screen.getByText(/A photo couldn’t be added/)).toBeOnTheScreen();
  });
});

describe("suggestions", () => {
  test("start with the oldest photo that is not attached, which a tap attaches with a copy", async () => {
    const { user, services, readStoredVisit } = await renderDetail({ visit: { photos: [FIRST_PHOTO] } });

    await user.press(getSuggestions()[0]);

    const { photos } = await readStoredVisit();
    const [thumbPath] = services.photoFiles.getSavedPaths();
    expect(photos[1]).toMatchObject({ assetId: PATONES_ASSETS[1].id, thumbPath });
  });

  test("omit an asset that fails to load", async () => {
    await renderDetail();
    const [suggestion] = getSuggestions();
    const name = suggestion.props.accessibilityLabel;

    fireImageError(within(suggestion).getByTestId("thumbnail-image"));

    expect(screen.queryByRole("button", { name })).toBeNull();
  });

  test("offer the photo scan when there is no index", async () => {
    const { pressButton } = await renderDetail({ hasIndex: false });

    await pressButton(/^Look for photos/);

    expect(screen.getByRole("button", { name: "Scan my photos" })).toBeOnTheScreen();
  });

  test("link to Settings when the permission is denied", async () => {
    const { services, pressButton } = await renderDetail({ photoLibrary: { permission: "denied" } });

    await pressButton(/^Open Settings/);

    expect(services.links.openedUrls).toEqual(["app-settings:"]);
  });

  test("appear on returning from Settings with the permission", async () => {
    const { services, setAppState } = await renderDetail({ photoLibrary: { permission: "denied" } });

    services.photoLibrary.setPermission("granted");
    await setAppState("active");

    expect(screen.getByText("Taken here · Tap to add")).toBeOnTheScreen();
  });

  test.each([
    ["granted", "The last scan found none taken here."],
    ["limited", "None of the photos you allowed were taken here."],
  ])("say that there are none with %s permission", async (permission, expectedMessage) => {
    await renderDetail({ municipalityCode: "45168", photoLibrary: { permission } });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("a photo deleted from the library", () => {
  const DELETED_PHOTO_OPTIONS = { visit: { photos: [FIRST_PHOTO] }, photoLibrary: { assets: [] } };

  test("shows its copy after Keep copy, also after a relaunch", async () => {
    const { pressButton, relaunchApp } = await renderDetail(DELETED_PHOTO_OPTIONS);
    await pressButton(/^Keep copy of photo 1/);

    await relaunchApp();

    expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  });

  test("can be kept from the viewer", async () => {
    const { pressButton } = await renderDetail({ ...DELETED_PHOTO_OPTIONS, viewedPhotoId: FIRST_PHOTO.id });

    await pressButton("Keep copy");

    expect(screen.getByTestId("viewer-image")).toBeOnTheScreen();
  });

  test("offers only Remove when its copy is missing too", async () => {
    await renderDetail({ ...DELETED_PHOTO_OPTIONS, photoFiles: { missingPaths: [FIRST_PHOTO.thumbPath] } });

    expect(screen.getByRole("button", { name: "Remove" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Keep copy/ })).toBeNull();
  });

  test("becomes a placeholder on returning to the app", async () => {
    const { services, setAppState } = await renderDetail({ visit: { photos: [FIRST_PHOTO] } });

    services.photoLibrary.deleteAsset(FIRST_PHOTO.assetId);
    await setAppState("active");

    expect(screen.getByRole("button", { name: "Photo 1 of 1, Deleted from your library" })).toBeOnTheScreen();
  });

  test("loses its copy after Remove, once Undo has passed", async () => {
    const { services, pressButton } = await renderDetail(DELETED_PHOTO_OPTIONS);
    await pressButton("Remove");

    await advanceTime(UNDO_DURATION_MS);
    expect(services.photoFiles.findCopyUri(FIRST_PHOTO.thumbPath)).not.toBeNull();

    await advanceTime(COPY_CLEANUP_DELAY_MS - UNDO_DURATION_MS);
    expect(services.photoFiles.findCopyUri(FIRST_PHOTO.thumbPath)).toBeNull();
  });
});

describe("a photo from another device", () => {
  test("is linked to the local asset with the same capture time", async () => {
    const { readStoredVisit } = await renderDetail({ visit: { photos: [REMOTE_PHOTO] } });

    const { photos } = await readStoredVisit();
    expect(photos).toMatchObject([{ assetId: REMOTE_PHOTO.assetId, localAssetId: FIRST_PHOTO.assetId }]);
    expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  });

  test("says that it is not on this device when no asset matches", async () => {
    await renderDetail({ visit: { photos: [REMOTE_PHOTO] }, photoLibrary: { assets: [] } });

    expect(screen.getByText("Not on this device")).toBeOnTheScreen();
  });
});
