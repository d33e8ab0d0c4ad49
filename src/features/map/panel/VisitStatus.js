import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Badge } from "../../../../components/Badge";
import { spacing } from "../../../../components/theme";
import { useFormatters } from "../../../i18n/useFormatters";

/** Shows "Visited" with the date of visit, or "Not visited" when visit is undefined. */
export function VisitStatus({ visit }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  return (
    <View style={styles.status}>
      {visit ? (
        <>
          <Badge tone="success" icon="check" label={t("common.visited")} />
          <AppText variant="caption" weight="600" color="textSecondary">
            {formatVisitDate(visit.date)}
          </AppText>
        </>
      ) : (
        <Badge label={t("common.notVisited")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm, marginTop: 6 },
});
