import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { spacing } from "../../../components/theme";
import { useFormatters } from "../../i18n/useFormatters";
import { formatFacts } from "./formatFacts";

// In a narrower window, three tiles fit in one row only with less padding.
const MIN_REGULAR_WIDTH = 360;

export function FactTiles({ municipality }) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const facts = formatFacts(municipality, useFormatters());
  if (facts.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {facts.map(({ name, text }) => (
        <Card accessible key={name} style={[styles.tile, isNarrow && styles.narrowTile]}>
          <AppText variant="overline" color="textMuted">
            {t(`detail.facts.${name}`)}
          </AppText>
          <AppText isTabular variant="headline" weight="800">
            {text}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: "31%", gap: spacing.xs, padding: spacing.md },
  narrowTile: { minWidth: 0, alignItems: "center", paddingHorizontal: spacing.xs },
});
