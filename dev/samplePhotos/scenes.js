export const IMAGE_WIDTH = 800;
export const IMAGE_HEIGHT = 600;

const WALL_COLOR = "#fdf6ea";
const ROOF_COLOR = "#c4573a";
const STONE_COLOR = "#e3c193";
const WINDOW_COLOR = "#4a3a3c";

function drawRepeated(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join("");
}

function translateShape(shape, x, y, scale = 1) {
  return `<g transform="translate(${Math.round(x)} ${Math.round(y)}) scale(${scale.toFixed(2)})">${shape}</g>`;
}

export function drawRidge(color, baseY, height, getRandom) {
  const peaks = drawRepeated(9, (index) => {
    const rise = height * ((index % 2) * 0.55 + getRandom() * 0.45);
    return `L${index * 100} ${Math.round(baseY - rise)}`;
  });
  return `<path d="M0 600${peaks}V600z" fill="${color}"/>`;
}

function drawHill(color, y, getRandom) {
  const slope = Math.round((getRandom() - 0.5) * 160);
  return `<path d="M0 600V${y}C260 ${y - slope} 520 ${y + slope} 800 ${y}V600z" fill="${color}"/>`;
}

function drawForeground(color, getRandom) {
  const cypress = `<path d="M0-130C26-80 26-10 6 20H-6C-26-10-26-80 0-130z" fill="${color}"/>`;
  const trees = [90, 140, 660, 715].map((x) => translateShape(cypress, x, 555, 0.7 + getRandom() * 0.6));
  return drawHill(color, 545, getRandom) + trees.join("");
}

function drawMountains({ land, sea }, getRandom) {
  const pine = `<path d="M0-110 26-55H14L38 0H-38L-14-55H-26z" fill="${land[3]}"/>`;
  return `${drawRidge(land[1], 400, 190, getRandom)}${drawRidge(land[2], 450, 100, getRandom)}
    <rect y="450" width="800" height="150" fill="${sea}"/>${drawWaves(462, getRandom)}${drawHill(land[3], 560, getRandom)}
    ${drawRepeated(8, (index) => translateShape(pine, index * 105 + getRandom() * 60, 585, 0.7 + getRandom() * 0.7))}`;
}

function drawVillage({ land }, getRandom) {
  const house = `<path d="M-36 40V-44h72v84z" fill="${WALL_COLOR}"/><path d="M18 40V-44h18v84z" opacity=".1"/>
    <path d="M-43-42-26-66h52l17 24z" fill="${ROOF_COLOR}"/><path d="M-24-30h11v16h-11zM-2-30h11v16H-2z" fill="${WINDOW_COLOR}"/>`;
  const tower = `<path d="M-27 40V-140h54V40z" fill="${STONE_COLOR}"/><path d="M-34-138 0-188l34 50z" fill="${ROOF_COLOR}"/>
    <path d="M-10-92v-22a10 10 0 0 1 20 0v22z" fill="${WINDOW_COLOR}"/>`;
  const rows = drawRepeated(3, (rowIndex) =>
    drawRepeated(3 + rowIndex, (index) =>
      translateShape(house, 315 - rowIndex * 44 + index * 86, 385 + rowIndex * 62 + getRandom() * 22),
    ),
  );
  return `${drawHill(land[1], 400, getRandom)}<ellipse cx="400" cy="640" rx="440" ry="300" fill="${land[2]}"/>
    ${translateShape(tower, 340 + getRandom() * 120, 350)}${rows}${drawForeground(land[3], getRandom)}`;
}

function drawWaves(topY, getRandom) {
  const lines = drawRepeated(12, (index) => `M${Math.round(getRandom() * 740)} ${topY + index * 19}h${50 + index * 6}`);
  return `<path d="${lines}" stroke="#fff" stroke-width="5" stroke-linecap="round" opacity=".3"/>`;
}

export function drawCoast({ land, sea, sun }, getRandom) {
  const lighthouse = `<path d="M-28 20-17-140h34L28 20z" fill="${WALL_COLOR}"/><path d="M-13-168h26v28h-26z" fill="${sun}"/>
    <path d="M-24-40l2-30h44l2 30zM-26-146h52v12h-52zM-21-166 0-190l21 24z" fill="${ROOF_COLOR}"/>`;
  const boat = `<path d="M0-12V-100L52-12zM-8-12V-78L-42-12z" fill="${WALL_COLOR}"/><path d="M-48-4H56L38 14H-32z" fill="${ROOF_COLOR}"/>`;
  return `<rect y="340" width="800" height="260" fill="${sea}"/>${drawWaves(360, getRandom)}
    ${translateShape(boat, 520 + getRandom() * 100, 440 + getRandom() * 50)}${translateShape(lighthouse, 190 + getRandom() * 70, 350)}
    <path d="M0 600V330Q180 320 320 362l34 80 56 50 30 108z" fill="${land[2]}"/>
    <path d="M0 600V450Q150 440 240 510l70 90z" fill="${land[3]}"/>`;
}

function drawWindmills({ land }, getRandom) {
  const windmills = drawRepeated(3, (index) => {
    const angle = Math.round(getRandom() * 90);
    const sails = drawRepeated(
      4,
      (sailIndex) => `<path d="M-2 0V-104h22v78H2V0z" transform="rotate(${angle + sailIndex * 90})"/>`,
    );
    const windmill = `<path d="M-42 40-34-110h68L42 40z" fill="${WALL_COLOR}"/><g fill="${WINDOW_COLOR}">
      <path d="M-39-108 0-150l39 42zM-9 40V-36h18v76z"/>${translateShape(sails, 0, -116)}</g>`;
    return translateShape(windmill, 270 + index * 200, 450, 1.3 - index * 0.42);
  });
  return `${drawHill(land[1], 385, getRandom)}${windmills}${drawHill(land[2], 445, getRandom)}${drawHill(land[3], 545, getRandom)}`;
}

function drawCastle({ land }, getRandom) {
  const tower = `<path d="M-35 60V-130h14v14h14v-14H7v14h14v-14h14V60z" fill="${STONE_COLOR}"/>
    <path d="M21 60V-130h14V60z" opacity=".12"/><path d="M-7-66v-20a7 7 0 0 1 14 0v20z" fill="${WINDOW_COLOR}"/>`;
  const castle = `${translateShape(tower, (getRandom() - 0.5) * 70, -10, 1.4)}<path d="M-120 60V-70h240V60z" fill="#cfa878"/>
    ${translateShape(tower, -125, 0)}${translateShape(tower, 125, 0)}<path d="M-20 30v-50a20 20 0 0 1 40 0v50z" fill="${WINDOW_COLOR}"/>`;
  return `${drawHill(land[1], 410, getRandom)}${translateShape(castle, 400, 380)}
    <ellipse cx="400" cy="660" rx="520" ry="275" fill="${land[2]}"/>${drawForeground(land[3], getRandom)}`;
}

/** A scene takes `(palette, getRandom)` and returns the SVG markup in front of the horizon. */
export const INLAND_SCENES = [drawMountains, drawVillage, drawWindmills, drawCastle];
