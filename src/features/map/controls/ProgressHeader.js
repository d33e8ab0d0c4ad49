import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { IconAction } from "../../../../components/IconAction";
import { ProgressRing } from "../../../../components/ProgressRing";
import { radius, spacing } from "../../../../components/theme";
import { useFormatters } from "../../../i18n/useFormatters";
import { HEADER_HEIGHT } from "../getMapLayout";

// The caption stops growing with the title above it, so that it stays the smaller of the two.
const MAX_CAPTION_FONT_SCALE = 1.6;

export function ProgressHeader({ progress, onShare }) {
  const { t } = useTranslation();
  const { formatInteger, formatPercentage } = useFormatters();
  const { visitedCount, totalCount } = progress;
  const percentage = formatPercentage(progress.percentage);
  return (
    <Card isFloating style={styles.card}>
      <View
        accessible
        role="summary"
        accessibilityLabel={t("map.progress.label", { visitedCount, totalCount, percentage })}
        style={styles.summary}
      >
        <ProgressRing fraction={visitedCount / totalCount} size={40} strokeWidth={5} />
        <View style={styles.texts}>
          <AppText variant="title" isTabular>
            {formatInteger(visitedCount)}
            <AppText variant="title" weight="500" color="textMuted" style={styles.total}>
              {` / ${formatInteger(totalCount)}`}
            </AppText>
          </AppText>
          <AppText
            variant="caption"
            weight="500"
            color="textMuted"
            isTabular
            maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          >
            {t("map.progress.caption", { percentage })}
          </AppText>
        </View>
      </View>
      <IconAction icon="export-variant" label={t("map.share")} onPress={onShare} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.sheet,
  },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  total: { fontSize: 15, letterSpacing: 0 },
});
