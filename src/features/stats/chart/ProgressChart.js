import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { AppText } from "../../../../components/AppText";
import { spacing, useAppTheme } from "../../../../components/theme";
import { useFormatters } from "../../../i18n/useFormatters";
import { AreaLine } from "./AreaLine";
import { CountAxis, MAX_AXIS_FONT_SCALE, MonthAxis } from "./ChartAxes";
import { buildCountTicks } from "./chartScales";

const COUNT_AXIS_WIDTH = 42;
const PLOT_ASPECT_RATIO = 3.2;
const MARKER_SIZE = 12;

/** A tap selects a month. So does a drag after a short hold, which leaves scrolling and the back gesture free. */
function createSelectionGesture(onSelect) {
  const drag = Gesture.Pan().activateAfterLongPress(150).runOnJS(true).onStart(onSelect).onUpdate(onSelect);
  const tap = Gesture.Tap().maxDistance(10).runOnJS(true).onStart(onSelect).withTestId("chart-tap");
  return Gesture.Race(drag, tap);
}

function MonthSummary({ point }) {
  const { t } = useTranslation();
  const { formatInteger, formatMonth } = useFormatters();
  return (
    <View style={styles.summary}>
      <AppText variant="headline" weight="800" isTabular>
        {formatInteger(point.cumulativeCount)}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t("stats.chart.byMonth", { month: formatMonth(point.month) })}
      </AppText>
      {point.addedCount > 0 && (
        <AppText variant="caption" weight="700" color="primary">
          {t("stats.chart.added", { count: point.addedCount })}
        </AppText>
      )}
    </View>
  );
}

/** The cumulative chart with one selected month, at first the last. VoiceOver steps through the months. */
export function ProgressChart({ series, width }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMonth } = useFormatters();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const [selectedMonth, setSelectedMonth] = useState(null);

  const lastIndex = series.length - 1;
  const point = series.find(({ month }) => month === selectedMonth) ?? series[lastIndex];
  const selectedIndex = series.indexOf(point);
  const selectIndex = (index) => setSelectedMonth(series[clamp(index, 0, lastIndex)].month);

  const countTicks = buildCountTicks(series[lastIndex].cumulativeCount);
  const maxCount = Math.max(...countTicks);
  const plotWidth = width - spacing.sm - COUNT_AXIS_WIDTH * fontScale;
  const plotHeight = Math.round(width / PLOT_ASPECT_RATIO);
  const left = (plotWidth * selectedIndex) / lastIndex;
  const top = plotHeight * (1 - point.cumulativeCount / maxCount);
  const gesture = createSelectionGesture(({ x }) => selectIndex(Math.round((x / plotWidth) * lastIndex)));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={t("stats.chart.title")}
      aria-valuetext={t("stats.chart.pointLabel", { ...point, month: formatMonth(point.month) })}
      accessibilityActions={[
        { name: "increment", label: t("stats.chart.nextMonth") },
        { name: "decrement", label: t("stats.chart.previousMonth") },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
      }
    >
      <MonthSummary point={point} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.plot}>
          <View style={{ height: plotHeight }}>
            <CountAxis ticks={countTicks} plotWidth={plotWidth} plotHeight={plotHeight} />
            <AreaLine series={series} maxCount={maxCount} width={plotWidth} height={plotHeight} />
            <View style={[styles.markerLine, { left, top, backgroundColor: colors.primary }]} />
            <View
              style={[styles.marker, { left, top, backgroundColor: colors.primary, borderColor: colors.surface }]}
            />
          </View>
          <MonthAxis series={series} plotWidth={plotWidth} fontScale={fontScale} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  plot: { marginTop: spacing.md, marginLeft: spacing.sm },
  markerLine: { position: "absolute", bottom: 0, width: 1, marginLeft: -0.5, opacity: 0.35 },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
});
