import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { createTestStore } from "../../test/helpers/createTestStore";
import { attachPhoto, movePhotoToFront, removePhoto, setLocalPhotoFields } from "./photoActions";
import { undoChange, unmarkVisit } from "./visitActions";
import { selectVisit, selectVisitPhotos } from "./visitSelectors";

const municipalityCode = "45168";

function createStoreWithPhotos(photoIds) {
  const photos = photoIds.map((id) => buildPhoto({ id, assetId: `ph://${id}`, thumbPath: `${id}.jpg` }));
  return createTestStore({ visits: [buildVisit({ municipalityCode, photos })] });
}

const getPhotos = (store) => selectVisitPhotos(store.getState(), municipalityCode);
const getPhotoIds = (store) => getPhotos(store).map((photo) => photo.id);

describe("attachPhoto", () => {
  test("appends the photo", () => {
    const store = createStoreWithPhotos(["b"]);

    store.dispatch(attachPhoto({ municipalityCode, photo: buildPhoto({ id: "a" }) }));

    expect(getPhotoIds(store)).toEqual(["b", "a"]);
  });

  test("ignores a sixth photo", () => {
    const store = createStoreWithPhotos(["a", "b", "c", "d", "e"]);

    expect(store.dispatch(attachPhoto({ municipalityCode, photo: buildPhoto() }))).toBeNull();
  });

  test("ignores an asset that is already attached", () => {
    const store = createStoreWithPhotos(["a"]);

    expect(store.dispatch(attachPhoto({ municipalityCode, photo: buildPhoto({ assetId: "ph://a" }) }))).toBeNull();
  });

  test("accepts several photos without an asset id", () => {
    const store = createStoreWithPhotos([]);

    store.dispatch(attachPhoto({ municipalityCode, photo: buildPhoto({ assetId: null }) }));
    store.dispatch(attachPhoto({ municipalityCode, photo: buildPhoto({ assetId: null }) }));

    expect(getPhotos(store)).toHaveLength(2);
  });

  test("keeps `order` within 0-4 after a removal", () => {
    const store = createStoreWithPhotos(["a", "b", "c", "d", "e"]);
    store.dispatch(removePhoto({ municipalityCode, photoId: "b" }));

    store.dispatch(attachPhoto({ municipalityCode, photo: buildPhoto() }));

    expect(getPhotos(store).map((photo) => photo.order)).toEqual([0, 1, 2, 3, 4]);
  });

  test("does not revive an unmarked visit", () => {
    const store = createStoreWithPhotos([]);
    store.dispatch(unmarkVisit(municipalityCode));

    store.dispatch(attachPhoto({ municipalityCode, photo: buildPhoto() }));

    expect(selectVisit(store.getState(), municipalityCode)).toBeUndefined();
  });
});

describe("removePhoto", () => {
  test("leaves a tombstone with the path of the copy", () => {
    const store = createStoreWithPhotos(["a"]);

    store.dispatch(removePhoto({ municipalityCode, photoId: "a" }));

    expect(selectVisit(store.getState(), municipalityCode).photos).toMatchObject([
      { deleted: true, thumbPath: "a.jpg" },
    ]);
  });

  test("reveals a sixth photo that a merge left", () => {
    const store = createStoreWithPhotos(["a", "b", "c", "d", "e", "f"]);

    store.dispatch(removePhoto({ municipalityCode, photoId: "a" }));

    expect(getPhotoIds(store)).toEqual(["b", "c", "d", "e", "f"]);
  });

  test("can be undone to the same position", () => {
    const store = createStoreWithPhotos(["a", "b", "c"]);

    store.dispatch(undoChange(store.dispatch(removePhoto({ municipalityCode, photoId: "b" }))));

    expect(getPhotoIds(store)).toEqual(["a", "b", "c"]);
  });
});

test("movePhotoToFront keeps the order of the other photos", () => {
  const store = createStoreWithPhotos(["a", "b", "c", "d"]);

  store.dispatch(movePhotoToFront({ municipalityCode, photoId: "c" }));

  expect(getPhotoIds(store)).toEqual(["c", "a", "b", "d"]);
});

test("setLocalPhotoFields changes only the given field, and no timestamp", () => {
  const store = createStoreWithPhotos(["a"]);
  const visit = selectVisit(store.getState(), municipalityCode);

  store.dispatch(setLocalPhotoFields({ municipalityCode, photoId: "a", localAssetId: "ph://local" }));

  const photos = [{ ...visit.photos[0], localAssetId: "ph://local" }];
  expect(selectVisit(store.getState(), municipalityCode)).toEqual({ ...visit, photos });
});
