// Matches /wikipedia/<project>/[thumb/]<hash>/<hash>/<fileName>, the path of a Wikimedia image or thumbnail.
const IMAGE_PATH_PATTERN = /\/wikipedia\/([a-z]+)\/(?:thumb\/)?[0-9a-f]\/[0-9a-f]{2}\/([^/?#]+)/;

/** Returns the page that states an image's author and licence, or null if imageUrl has no Wikimedia file path. */
export function getImageFilePageUrl(imageUrl) {
  const match = IMAGE_PATH_PATTERN.exec(imageUrl);
  if (!match) {
    return null;
  }
  const [, project, fileName] = match;
  const host = project === "commons" ? "commons.wikimedia.org" : `${project}.wikipedia.org`;
  return `https://${host}/wiki/File:${fileName}`;
}
