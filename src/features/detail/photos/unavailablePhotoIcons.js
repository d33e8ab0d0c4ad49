/** The icon of each reason for which a photo has no image to show. */
export const UNAVAILABLE_PHOTO_ICONS = {
  deleted: "image-off-outline",
  notOnDevice: "tablet-cellphone",
  noAccess: "lock-outline",
  loadFailed: "cloud-off-outline",
};
