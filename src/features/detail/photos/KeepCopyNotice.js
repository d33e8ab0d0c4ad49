import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Notice } from "../../../../components/Notice";
import { spacing } from "../../../../components/theme";
import { useKeepPhotoCopy } from "./useKeepPhotoCopy";

export function KeepCopyNotice({ municipalityCode, photo, position }) {
  const { t } = useTranslation();
  const { canKeepCopy, keepCopy } = useKeepPhotoCopy(municipalityCode, photo);
  if (!canKeepCopy) {
    return null;
  }
  return (
    <Notice
      icon="image-check-outline"
      message={t("detail.photos.keepCopyHint")}
      actionLabel={t("detail.photos.keepCopyOfPhoto", { position })}
      onAction={keepCopy}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
