import { createSeededRandom } from "../createSeededRandom";
import { drawCoast, drawRidge, IMAGE_HEIGHT, IMAGE_WIDTH, INLAND_SCENES } from "./scenes";

// `land` runs from the farthest layer to the nearest.
const PALETTES = [
  { sky: ["#3b8fdc", "#d5ecfa"], sun: "#fffbe6", sea: "#1b7fb5", land: ["#9dbbd8", "#7aa77c", "#4f8a54", "#2f6440"] },
  { sky: ["#f0785a", "#ffe0a3"], sun: "#fff6d8", sea: "#3d6f96", land: ["#e09a78", "#b96a58", "#82454c", "#4c2c3f"] },
  { sky: ["#58aee6", "#fdf1d3"], sun: "#ffffff", sea: "#14a0b4", land: ["#c3c0b4", "#e0b866", "#c8933f", "#6f7434"] },
  { sky: ["#5a5bb5", "#fbb9a5"], sun: "#ffeccb", sea: "#474f9b", land: ["#b08bb8", "#7e68a5", "#524b86", "#2e2f5c"] },
  { sky: ["#6cc0d4", "#f1f7e4"], sun: "#fffdf0", sea: "#23909c", land: ["#a9cfc8", "#74b094", "#428b6c", "#215f50"] },
];

function hashText(text) {
  return [...text].reduce((hash, character) => Math.imul(hash ^ character.charCodeAt(0), 16_777_619) >>> 1, 0);
}

function drawSky({ sky, sun }, getRandom) {
  const sunPosition = `cx="${Math.round(180 + getRandom() * 440)}" cy="${Math.round(110 + getRandom() * 90)}"`;
  const clouds = [0, 1, 2].map((index) => {
    const x = Math.round(index * 260 + getRandom() * 120);
    const y = Math.round(60 + getRandom() * 130);
    return `<path d="M${x} ${y}h130M${x + 40} ${y - 18}h56" stroke="#fff" stroke-width="30" stroke-linecap="round" opacity=".45"/>`;
  });
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset=".6" stop-color="${sky[1]}"/></linearGradient>
    <rect width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}" fill="url(#sky)"/>
    <circle ${sunPosition} r="78" fill="${sun}" opacity=".25"/><circle ${sunPosition} r="46" fill="${sun}"/>${clouds.join("")}`;
}

/** Returns a data URI of a drawn 4:3 landscape. The same seed, a number or a string, gives the same image. */
export function createSampleImageUri(seed, { isCoastal = false } = {}) {
  const getRandom = createSeededRandom(hashText(String(seed)));
  const palette = PALETTES[Math.floor(getRandom() * PALETTES.length)];
  const drawScene = isCoastal ? drawCoast : INLAND_SCENES[Math.floor(getRandom() * INLAND_SCENES.length)];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}" viewBox="0 0 ${IMAGE_WIDTH} ${IMAGE_HEIGHT}">
    ${drawSky(palette, getRandom)}${drawRidge(palette.land[0], 340, 110, getRandom)}${drawScene(palette, getRandom)}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
