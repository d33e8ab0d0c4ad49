import { toBlob } from "html-to-image";

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

async function renderElementToPng(element, pixelWidth) {
  const blob = await toBlob(element, { pixelRatio: pixelWidth / element.offsetWidth, skipFonts: true });
  return new Uint8Array(await blob.arrayBuffer());
}

/**
 * In a browser the result is a real image of the view. Without a DOM it is only the PNG signature.
 * The first `failureCount` captures reject, and with `isPending` a capture never settles.
 */
export function createFakeViewCapture({ failureCount = 0, isPending = false } = {}) {
  const requestedSizes = [];

  return {
    requestedSizes,

    async capturePng(viewRef, { pixelWidth, pixelHeight }) {
      requestedSizes.push({ pixelWidth, pixelHeight });
      if (isPending) return new Promise(() => {});
      if (!viewRef.current) throw new Error(`Expected viewRef to hold a mounted view, got ${viewRef.current}`);
      if (requestedSizes.length <= failureCount) throw new Error("The view cannot be captured");
      if (typeof document === "undefined") return Uint8Array.from(PNG_SIGNATURE);
      return renderElementToPng(viewRef.current, pixelWidth);
    },
  };
}
