export const MAX_NOTE_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 5;
