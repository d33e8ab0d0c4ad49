import { useWindowDimensions } from "react-native";
import { useContentStyle } from "../../../components/useContentStyle";

const MIN_TWO_PANE_WIDTH = 740;
const MAX_TWO_PANE_WIDTH = 1200;
export const PANE_GAP = 16;

/** Returns how an OverviewList fits the window. Larger text needs a wider window for two panes. */
export function useOverviewLayout() {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH * Math.max(1, fontScale);
  const contentStyle = useContentStyle(hasTwoPanes ? { maxWidth: MAX_TWO_PANE_WIDTH } : undefined);
  const contentWidth = width - 2 * contentStyle.paddingHorizontal;
  return { hasTwoPanes, contentStyle, overviewWidth: hasTwoPanes ? (contentWidth - PANE_GAP) / 2 : contentWidth };
}
