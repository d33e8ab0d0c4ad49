import { launchChromium } from "../../scripts/preview/launchChromium";
import { openPreviewPage } from "../../scripts/preview/openPreviewPage";

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

/** Opens the dev entry point. Returns Playwright's `page`, a DevTools `session` for touch input, and `problems`. */
export function openApp(options) {
  return openPreviewPage(browser, { url: process.env.LINDES_PREVIEW_URL, ...options });
}
