import { useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet, View } from "react-native";
import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Silhouette } from "../../../../components/maps/Silhouette";
import { ProgressBar } from "../../../../components/ProgressBar";
import { spacing, useAppTheme } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";
import { useProgressText } from "../useProgressText";

/** A name with its badge, count and percentage. The figures move below a name that needs the whole line. */
function ProgressHeading({ name, nameVariant, progress }) {
  const { visitedText, totalText, percentageText } = useProgressText(progress);
  return (
    <View style={styles.heading}>
      <View style={styles.nameGroup}>
        <AppText variant={nameVariant} style={styles.name}>
          {name}
        </AppText>
        {progress.isComplete && <AppIcon name="check-decagram" color="warning" size={18} />}
      </View>
      <View style={styles.figures}>
        <AppText variant="caption" color="textSecondary" isTabular>{`${visitedText} / ${totalText}`}</AppText>
        <AppText variant="caption" weight="700" isTabular style={styles.percentage}>
          {percentageText}
        </AppText>
      </View>
    </View>
  );
}

export function CommunityRow({ progress }) {
  const { progressLabel } = useProgressText(progress);
  const { name } = progress.community;
  return (
    <View accessible role="heading" accessibilityLabel={`${name}, ${progressLabel}`} style={styles.communityRow}>
      <ProgressHeading name={name} nameVariant="headline" progress={progress} />
    </View>
  );
}

export function ProvinceRow({ progress }) {
  const navigation = useNavigation();
  const dataset = useDataset();
  const { colors } = useAppTheme();
  const { progressLabel } = useProgressText(progress);
  const { province, visitedCount, totalCount } = progress;
  const name = useFormatters().formatProvinceName(province);
  return (
    <Pressable
      role="button"
      accessibilityLabel={`${name}, ${progressLabel}`}
      onPress={() => navigation.navigate("Province", { provinceCode: province.code })}
      style={({ pressed }) => [styles.provinceRow, pressed && { backgroundColor: colors.fill }]}
    >
      <Silhouette dataset={dataset} provinceCode={province.code} size={38} isVisited />
      <View style={styles.details}>
        <ProgressHeading name={name} nameVariant="label" progress={progress} />
        <ProgressBar fraction={visitedCount / totalCount} colorHex={province.colorHex} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  communityRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  provinceRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, gap: 6 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  nameGroup: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { flexShrink: 1 },
  figures: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginLeft: "auto" },
  percentage: { minWidth: 44, textAlign: "right" },
});
