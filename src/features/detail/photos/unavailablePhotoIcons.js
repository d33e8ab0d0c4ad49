/** The icon of each photo source status that has no image to show. */
export const UNAVAILABLE_PHOTO_ICONS = {
  deleted: "image-off-outline",
  notOnDevice: "tablet-cellphone",
  noAccess: "lock-outline",
};
