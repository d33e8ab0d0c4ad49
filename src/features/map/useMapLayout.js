import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getMapLayout, HEADER_HEIGHT } from "./getMapLayout";

// Heights at the default text size, used until the first layout event.
const ESTIMATED_HINT_HEIGHT = 94;
const ESTIMATED_PANEL_HEIGHT = 204;

/** Returns the window's `size`, the result of `getMapLayout`, and the handlers that measure the controls. */
export function useMapLayout({ hasHint, hasPanel }) {
  const { width, height } = useWindowDimensions();
  const safeAreaInsets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(HEADER_HEIGHT);
  const [hintHeight, setHintHeight] = useState(ESTIMATED_HINT_HEIGHT);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const size = useMemo(() => ({ width, height }), [width, height]);

  return useMemo(
    () => ({
      size,
      ...getMapLayout({
        size,
        safeAreaInsets,
        headerHeight,
        hintHeight: hasHint ? hintHeight : 0,
        panelHeight: hasPanel ? panelHeight : 0,
      }),
      measureHeader: (event) => setHeaderHeight(event.nativeEvent.layout.height),
      measureHint: (event) => setHintHeight(event.nativeEvent.layout.height),
      setPanelHeight,
    }),
    [size, safeAreaInsets, headerHeight, hasHint, hintHeight, hasPanel, panelHeight],
  );
}
