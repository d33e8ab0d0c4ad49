import { servePreview } from "../../scripts/preview/servePreview";

/** Serves one export for all browser tests. Set LINDES_PREVIEW_URL to use a running dev server. */
export default async function setupBrowserTests() {
  process.env.LINDES_PREVIEW_URL ??= await servePreview();
}
