import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";

export function SkippedPhotosNote({ result: { skippedCount, failedCount }, style }) {
  const { t } = useTranslation();
  const sentences = [
    skippedCount > 0 && t("photoScan.skipped", { count: skippedCount }),
    failedCount > 0 && t("photoScan.unreadable", { count: failedCount }),
  ].filter(Boolean);
  if (sentences.length === 0) {
    return null;
  }
  return (
    <AppText variant="caption" color="textMuted" style={[styles.note, style]}>
      {sentences.join(" ")}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: "center" },
});
