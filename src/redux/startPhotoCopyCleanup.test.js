import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { createTestStore } from "../../test/helpers/createTestStore";
import { replaceVisits } from "./importActions";
import { removePhoto } from "./photoActions";
import { COPY_CLEANUP_DELAY_MS, startPhotoCopyCleanup } from "./startPhotoCopyCleanup";
import { setWriteFailed } from "./storageStatusSlice";
import { undoChange, unmarkVisit } from "./visitActions";

const TOLEDO_CODE = "45168";
const PHOTO = buildPhoto({ thumbPath: "photos/first.jpg" });
const removeToledoPhoto = removePhoto({ municipalityCode: TOLEDO_CODE, photoId: PHOTO.id });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startStore(photo = PHOTO) {
  const store = createTestStore({ visits: [buildVisit({ municipalityCode: TOLEDO_CODE, photos: [photo] })] });
  startPhotoCopyCleanup(store, store.services);
  return store;
}

async function hasCopyAfter(store, delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return store.services.photoFiles.findCopyUri(PHOTO.thumbPath) !== null;
}

describe("deletes the copy", () => {
  test("of a removed photo after the delay", async () => {
    const store = startStore();

    store.dispatch(removeToledoPhoto);

    expect(await hasCopyAfter(store, COPY_CLEANUP_DELAY_MS - 1)).toBe(true);
    expect(await hasCopyAfter(store, 1)).toBe(false);
  });

  test("of a photo removed during an earlier launch", async () => {
    expect(await hasCopyAfter(startStore({ ...PHOTO, deleted: true }), 0)).toBe(false);
  });

  test("only after a full delay in the foreground", async () => {
    const store = startStore();
    store.dispatch(removeToledoPhoto);

    store.services.appLifecycle.setState("background");
    expect(await hasCopyAfter(store, COPY_CLEANUP_DELAY_MS)).toBe(true);

    store.services.appLifecycle.setState("active");
    expect(await hasCopyAfter(store, COPY_CLEANUP_DELAY_MS)).toBe(false);
  });

  test("at the next launch when the first deletion fails", async () => {
    const store = startStore();
    jest.spyOn(store.services.photoFiles, "deleteCopy").mockRejectedValueOnce(new Error("Unable to delete"));
    store.dispatch(removeToledoPhoto);
    expect(await hasCopyAfter(store, COPY_CLEANUP_DELAY_MS)).toBe(true);

    startPhotoCopyCleanup(store, store.services);

    expect(await hasCopyAfter(store, 0)).toBe(false);
  });
});

describe("keeps the copy", () => {
  test("after Undo", async () => {
    const store = startStore();

    store.dispatch(undoChange(store.dispatch(removeToledoPhoto)));

    expect(await hasCopyAfter(store, COPY_CLEANUP_DELAY_MS)).toBe(true);
  });

  test("of an unmarked visit, also at the next launch", async () => {
    const store = startStore();
    store.dispatch(unmarkVisit(TOLEDO_CODE));

    startPhotoCopyCleanup(store, store.services);

    expect(await hasCopyAfter(store, COPY_CLEANUP_DELAY_MS)).toBe(true);
  });

  test("while the removal is not saved", async () => {
    const store = startStore();

    store.dispatch(removeToledoPhoto);
    store.dispatch(setWriteFailed(true));

    expect(await hasCopyAfter(store, COPY_CLEANUP_DELAY_MS)).toBe(true);
  });

  test("while a Replace import can be undone", async () => {
    const store = startStore();

    store.dispatch(replaceVisits([buildVisit({ municipalityCode: TOLEDO_CODE })]));

    expect(await hasCopyAfter(store, COPY_CLEANUP_DELAY_MS)).toBe(true);
  });
});
