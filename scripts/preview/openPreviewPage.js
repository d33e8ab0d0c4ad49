const PHONE_INSETS = { top: 47, bottom: 34 };
const TABLET_INSETS = { top: 24, bottom: 20 };
const LOAD_TIMEOUT_MS = 180_000;

export const DEVICE_SIZES = {
  small: { width: 375, height: 667, insets: { top: 20, bottom: 0 } },
  phone: { width: 390, height: 844, insets: PHONE_INSETS },
  tablet: { width: 820, height: 1180, insets: TABLET_INSETS },
  "tablet-landscape": { width: 1180, height: 820, insets: TABLET_INSETS },
  split: { width: 320, height: 820, insets: TABLET_INSETS },
  "large-text": { width: 390, height: 844, insets: PHONE_INSETS, textScale: 2 },
};

/** Opens the preview at `url` in a new touch-enabled context. `problems` collects the page's errors and warnings. */
export async function openPreviewPage(
  browser,
  { url, scenario, size = "phone", theme = "light", language = "en", pixelRatio = 1 },
) {
  const { width, height, insets, textScale } = DEVICE_SIZES[size];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    colorScheme: theme,
    timezoneId: "Europe/Madrid",
    hasTouch: true,
    isMobile: true,
  });
  const problems = [];
  page.on("pageerror", (error) => problems.push(error.message));
  page.on("console", (message) => ["error", "warning"].includes(message.type()) && problems.push(message.text()));
  // A dev server must not hot-reload the page while it is in use.
  await page.routeWebSocket(/./, () => {});

  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });

  const query = new URLSearchParams({ language, ...(scenario && { scenario }), ...(textScale && { textScale }) });
  await page.goto(`${url}/?${query}`, { timeout: LOAD_TIMEOUT_MS });
  return { page, session, problems };
}
