import { useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Silhouette } from "../../../../components/maps/Silhouette";
import { ProgressBar } from "../../../../components/ProgressBar";
import { MAX_FONT_SCALE, spacing, useAppTheme } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";
import { useProgressText } from "../useProgressText";

const COUNT_WIDTH = 68;
// In a window narrower than this times the font scale, the name and the bar each have their own line.
const MIN_TWO_LINE_WIDTH = 330;

function ProgressDetails({ name, nameVariant, colorHex, progress }) {
  const { width, fontScale } = useWindowDimensions();
  const { visitedText, totalText, percentageText } = useProgressText(progress);

  const title = (
    <View style={styles.title}>
      <AppText variant={nameVariant} style={styles.name}>
        {name}
      </AppText>
      {progress.isComplete && <AppIcon name="check-decagram" color="warning" size={18} scalesWithText />}
    </View>
  );
  const percentage = (
    <AppText weight="700" isTabular>
      {percentageText}
    </AppText>
  );
  const count = <AppText variant="caption" color="textMuted" isTabular>{`${visitedText} / ${totalText}`}</AppText>;
  const bar = <ProgressBar fraction={progress.visitedCount / progress.totalCount} colorHex={colorHex} />;

  if (width < MIN_TWO_LINE_WIDTH * fontScale) {
    return (
      <View style={styles.details}>
        {title}
        <View style={[styles.line, styles.figures]}>
          {count}
          {percentage}
        </View>
        {bar}
      </View>
    );
  }
  return (
    <View style={styles.details}>
      <View style={styles.line}>
        {title}
        {percentage}
      </View>
      <View style={styles.line}>
        <View style={styles.bar}>{bar}</View>
        <View style={[styles.count, { minWidth: COUNT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}>{count}</View>
      </View>
    </View>
  );
}

export function CommunityRow({ progress }) {
  const { progressLabel } = useProgressText(progress);
  const { name } = progress.community;
  return (
    <View accessible role="heading" accessibilityLabel={`${name}, ${progressLabel}`} style={styles.row}>
      <ProgressDetails name={name} nameVariant="headline" progress={progress} />
    </View>
  );
}

export function ProvinceRow({ progress }) {
  const navigation = useNavigation();
  const dataset = useDataset();
  const { colors } = useAppTheme();
  const { progressLabel } = useProgressText(progress);
  const { province } = progress;
  const name = useFormatters().formatProvinceName(province);
  return (
    <Pressable
      role="button"
      accessibilityLabel={`${name}, ${progressLabel}`}
      onPress={() => navigation.navigate("Province", { provinceCode: province.code })}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.fill }]}
    >
      <Silhouette dataset={dataset} provinceCode={province.code} size={38} isVisited />
      <ProgressDetails name={name} nameVariant="label" colorHex={province.colorHex} progress={progress} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", columnGap: spacing.xs },
  figures: { flexWrap: "wrap", marginBottom: spacing.xs },
  title: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { flexShrink: 1 },
  bar: { flex: 1 },
  count: { alignItems: "flex-end" },
});
