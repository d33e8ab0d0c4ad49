import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { Badge } from "../../../components/Badge";
import { spacing } from "../../../components/theme";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { ScanHeading } from "./ScanHeading";
import { ScanLayout } from "./ScanLayout";
import { VisitedMapCard } from "./VisitedMapCard";

export function ScanImported({ visitCount, dateCount, onUndo, onDone }) {
  const { t } = useTranslation();
  const datesText = t("photoScan.imported.dates", { count: dateCount });
  const title = visitCount === 0 && dateCount > 0 ? datesText : t("photoScan.imported.visits", { count: visitCount });
  useAnnouncement(title);
  const actions = (
    <View style={styles.actions}>
      <AppButton variant="neutral" label={t("common.undo")} onPress={onUndo} style={styles.undo} />
      <AppButton label={t("common.done")} onPress={onDone} style={styles.done} />
    </View>
  );
  return (
    <ScanLayout actions={actions}>
      <ScanHeading isCentered title={title} message={t("photoScan.imported.message")} />
      {visitCount > 0 && dateCount > 0 && <Badge tone="success" icon="check" label={datesText} style={styles.badge} />}
      <VisitedMapCard />
    </ScanLayout>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: spacing.sm },
  undo: { flexGrow: 1 },
  done: { flexGrow: 3 },
});
