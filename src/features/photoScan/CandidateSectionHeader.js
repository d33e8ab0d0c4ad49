import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { ScreenHeading } from "../../../components/ScreenHeading";
import { spacing } from "../../../components/theme";

export function CandidateSectionHeader({ section: { title, message, candidates, selectedCount }, isFirst, onSelect }) {
  const { t } = useTranslation();
  const isAllSelected = selectedCount === candidates.length;
  return (
    <View style={!isFirst && styles.spaced}>
      <ScreenHeading title={title} message={message} />
      <View style={styles.controls}>
        <AppText isTabular variant="overline" color="textMuted">
          {t("photoScan.review.selected", { count: selectedCount })}
        </AppText>
        <AppButton
          isCompact
          variant="text"
          label={t(isAllSelected ? "photoScan.review.deselectAll" : "photoScan.review.selectAll")}
          accessibilityHint={title}
          onPress={() => onSelect(candidates, !isAllSelected)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: spacing.xxl },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  button: { paddingHorizontal: 0 },
});
