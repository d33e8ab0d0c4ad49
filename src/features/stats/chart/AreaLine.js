import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { useAppTheme } from "../../../../components/theme";
import { downsampleSeries } from "./chartScales";

// LineChart mounts three views for each point, even for a point without a label.
const MAX_POINT_COUNT = 120;
// LineChart clips at its top edge, and draws `maxValue` at `yAxisExtraHeight` minus one point below that edge.
const TOP_PADDING = 4;

/** Draws `series` over a `width` × `height` parent, with `maxCount` at the top edge. */
export const AreaLine = memo(function AreaLine({ series, maxCount, width, height }) {
  const { colors } = useAppTheme();
  const points = downsampleSeries(series, MAX_POINT_COUNT);
  return (
    <View style={styles.container}>
      <LineChart
        data={points.map((point) => ({ value: point.cumulativeCount }))}
        maxValue={maxCount}
        width={width}
        height={height}
        adjustToWidth
        initialSpacing={0}
        disableScroll
        color={colors.primary}
        thickness={2.5}
        hideDataPoints
        areaChart
        startFillColor={colors.primary}
        endFillColor={colors.primary}
        startOpacity={0.24}
        endOpacity={0.04}
        hideAxesAndRules
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={TOP_PADDING + 1}
        // Without these two, LineChart runs four seconds of JavaScript animations that draw nothing.
        animateTogether
        animationDuration={0}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: "absolute", top: -TOP_PADDING, left: 0, right: 0, pointerEvents: "none" },
});
