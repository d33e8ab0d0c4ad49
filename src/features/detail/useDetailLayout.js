import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH, spacing } from "../../../components/theme";
import { useContentStyle } from "../../../components/useContentStyle";

const MIN_TWO_COLUMN_WIDTH = 960;
const MAX_TWO_COLUMN_WIDTH = 1120;
export const COLUMN_GAP = spacing.md;

/** In a wide window, a visit is beside the article. Larger text needs a wider window for two columns. */
export function useDetailLayout(isVisited) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = isVisited && width >= MIN_TWO_COLUMN_WIDTH * Math.max(fontScale, 1);
  const maxWidth = hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : MAX_CONTENT_WIDTH;
  const contentWidth = width - 2 * useContentStyle({ maxWidth }).paddingHorizontal;
  return { hasTwoColumns, maxWidth, columnWidth: hasTwoColumns ? (contentWidth - COLUMN_GAP) / 2 : contentWidth };
}
