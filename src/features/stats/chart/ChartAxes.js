import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { useAppTheme } from "../../../../components/theme";
import { useFormatters } from "../../../i18n/useFormatters";
import { buildMonthTicks } from "./chartScales";

export const MAX_AXIS_FONT_SCALE = 1.5;
const MONTH_LABEL_WIDTH = 42;

function AxisLabel({ style, children }) {
  return (
    <AppText color="textMuted" isTabular maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE} style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

/** One grid line of `plotWidth` per tick, with its label to the right of the plot. */
export function CountAxis({ ticks, plotWidth, plotHeight }) {
  const { colors } = useAppTheme();
  const { formatInteger } = useFormatters();
  return ticks.map((count, index) => (
    <View key={count} style={[styles.countTick, { top: plotHeight * (1 - index / (ticks.length - 1)) }]}>
      <View style={[styles.gridLine, { width: plotWidth, backgroundColor: count ? colors.divider : colors.border }]} />
      <AxisLabel>{formatInteger(count)}</AxisLabel>
    </View>
  ));
}

/** Labels January with its year and the other months with their short name. */
export function MonthAxis({ series, plotWidth, fontScale }) {
  const { formatShortMonth } = useFormatters();
  const labelWidth = MONTH_LABEL_WIDTH * fontScale;
  const ticks = buildMonthTicks(series, Math.floor(plotWidth / labelWidth));
  return (
    <View style={[styles.monthAxis, { height: styles.label.lineHeight * fontScale }]}>
      {ticks.map(({ month, index }) => {
        const left = (plotWidth * index) / (series.length - 1) - labelWidth / 2;
        return (
          <AxisLabel key={month} style={[styles.monthLabel, { left, width: labelWidth }]}>
            {month.endsWith("-01") ? month.slice(0, 4) : formatShortMonth(month)}
          </AxisLabel>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14 },
  countTick: { position: "absolute", height: 24, marginTop: -12, flexDirection: "row", alignItems: "center", gap: 10 },
  gridLine: { height: 1 },
  monthAxis: { marginTop: 8 },
  monthLabel: { position: "absolute", textAlign: "center" },
});
