import path from "node:path";
import { parseArgs } from "node:util";
import { launchChromium } from "../preview/launchChromium";
import { DEVICE_SIZES, openPreviewPage } from "../preview/openPreviewPage";
import { servePreview } from "../preview/servePreview";

const ANIMATION_DELAY_MS = 900;
const THEME_CHANGE_DELAY_MS = 300;
const MAX_PROBLEM_LENGTH = 400;

const { values: options } = parseArgs({
  options: {
    url: { type: "string" },
    scenario: { type: "string", default: "." },
    size: { type: "string", default: Object.keys(DEVICE_SIZES).join() },
    theme: { type: "string", default: "light,dark" },
    language: { type: "string", default: "en,es" },
    "pixel-ratio": { type: "string", default: "2" },
    concurrency: { type: "string", default: "2" },
    output: { type: "string", default: "screenshots" },
  },
});

async function listScenarioNames(browser, url) {
  const { page, problems } = await openPreviewPage(browser, { url, scenario: "app-splash" });
  const scenarioNames = await page.evaluate("globalThis.lindesPreview?.scenarioNames");
  await page.close();
  if (!scenarioNames) {
    throw new Error(`The preview at ${url} did not start: ${problems.join("\n")}`);
  }
  return scenarioNames.filter((name) => new RegExp(options.scenario).test(name));
}

async function waitUntilSettled(page) {
  await page.waitForFunction("lindesPreview.isReady()");
  await page.evaluate("Promise.all([lindesPreview.playback, document.fonts.ready]).then(() => {})");
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}

async function captureScenario(browser, { url, scenario, size, language }) {
  const themes = options.theme.split(",");
  const pixelRatio = Number(options["pixel-ratio"]);
  const { page, problems } = await openPreviewPage(browser, {
    url,
    scenario,
    size,
    language,
    pixelRatio,
    theme: themes[0],
  });
  await waitUntilSettled(page).catch((error) => {
    problems.push(error.message);
    process.exitCode = 1;
  });
  for (const theme of themes) {
    await page.emulateMedia({ colorScheme: theme });
    await page.waitForTimeout(THEME_CHANGE_DELAY_MS);
    const filePath = path.join(options.output, `${scenario}.${size}.${theme}.${language}.png`);
    await page.screenshot({ path: filePath });
    console.log(filePath);
  }
  new Set(problems).forEach((problem) => console.log(`  ${scenario}: ${problem.slice(0, MAX_PROBLEM_LENGTH)}`));
  await page.close();
}

async function captureScreenshots() {
  const url = options.url ?? (await servePreview());
  const browser = await launchChromium();
  try {
    const queue = (await listScenarioNames(browser, url)).flatMap((scenario) =>
      options.size
        .split(",")
        .flatMap((size) => options.language.split(",").map((language) => ({ url, scenario, size, language }))),
    );
    const drainQueue = async () => {
      while (queue.length > 0) {
        await captureScenario(browser, queue.shift());
      }
    };
    await Promise.all(Array.from({ length: Number(options.concurrency) }, drainQueue));
  } finally {
    await browser.close();
  }
}

captureScreenshots();
