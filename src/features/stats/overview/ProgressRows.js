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

function ProgressDetails({ name, nameVariant, colorHex, progress }) {
  const { fontScale } = useWindowDimensions();
  const { visitedText, totalText, percentageText } = useProgressText(progress);
  return (
    <View style={styles.details}>
      <View style={styles.line}>
        <AppText variant={nameVariant} style={styles.name}>
          {name}
        </AppText>
        {progress.isComplete && <AppIcon name="check-decagram" color="warning" size={18} />}
        <AppText weight="700" isTabular style={styles.figure}>
          {percentageText}
        </AppText>
      </View>
      <View style={styles.line}>
        <ProgressBar fraction={progress.visitedCount / progress.totalCount} colorHex={colorHex} style={styles.bar} />
        <AppText
          variant="caption"
          color="textMuted"
          isTabular
          style={[styles.figure, { minWidth: COUNT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
        >
          {`${visitedText} / ${totalText}`}
        </AppText>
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
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xs },
  name: { maxWidth: "100%" },
  bar: { flex: 1 },
  figure: { marginLeft: "auto", textAlign: "right" },
});
