import { Dimensions } from "react-native";
import { addStyleSheet } from "./addStyleSheet";

/** react-native-web drops the font scaling props, so they are read from the element's React owner chain. */
function getMaximumScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleTextElements(textScale) {
  const elements = [...document.querySelectorAll("div[dir], span[dir], h1[dir], input, textarea")];
  elements.forEach((element) => element.removeAttribute("data-scaled-text"));
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Math.min(textScale, getMaximumScale(element));
    element.style.setProperty("--font-size", `${parseFloat(fontSize) * scale}px`);
    element.style.setProperty(
      "--line-height",
      lineHeight === "normal" ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    );
    element.setAttribute("data-scaled-text", "");
  }
}

/** Emulates the iOS text size setting in the browser preview. `textScale` 2 is 200%. */
export function emulateTextScale(textScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale: textScale });

  addStyleSheet(
    "[data-scaled-text] { font-size: var(--font-size) !important; line-height: var(--line-height) !important; }",
  );
  new MutationObserver(() => scaleTextElements(textScale)).observe(document.body, { childList: true, subtree: true });
}
