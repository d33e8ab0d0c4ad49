/** True in the browser preview; false in Jest and when the dev entry point runs on a phone. */
export const hasDocument = typeof document !== "undefined";

/** Opens the browser's file dialog. Resolves to { name, content } or, on cancellation, null. */
export function pickBrowserFile() {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", async () => {
      const [file] = input.files;
      resolve({ name: file.name, content: new Uint8Array(await file.arrayBuffer()) });
    });
    input.click();
  });
}

/** Returns a blob URL for content, with fileName as its fragment for downloadBrowserFile. */
export function createBrowserFileUri(fileName, content) {
  return `${URL.createObjectURL(new Blob([content]))}#${encodeURIComponent(fileName)}`;
}

/** Downloads a blob or data URL. Without a fragment, the browser derives the extension from the MIME type. */
export function downloadBrowserFile(uri) {
  const [href, encodedFileName = "lindes"] = uri.split("#");
  const anchor = document.createElement("a");
  anchor.href = href;
  anchor.download = decodeURIComponent(encodedFileName);
  anchor.click();
}
