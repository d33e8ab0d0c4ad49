import { readFileSync } from "node:fs";
import path from "node:path";
import { launchChromium } from "./preview/launchChromium";

const ASSETS_DIRECTORY = path.resolve(__dirname, "../assets");

const OUTPUTS = [
  { fileName: "icon.png", size: 1024, background: "linear-gradient(#1e293b, #0b1220)" },
  { fileName: "splash.png", size: 480, background: "transparent" },
];

/** Renders assets/icon.svg to the app icon and the splash image. */
async function renderIcons() {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, "icon.svg"), "utf8");
  const browser = await launchChromium();
  for (const { fileName, size, background } of OUTPUTS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0; display: grid; background: ${background}">${svg}</body>`);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, fileName),
      omitBackground: background === "transparent",
    });
  }
  await browser.close();
}

renderIcons();
