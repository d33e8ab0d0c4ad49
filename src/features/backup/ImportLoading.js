import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { useAppTheme } from "../../../components/theme";

export function ImportLoading({ fileName }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ScreenScrollView isCentered>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="textSecondary" style={styles.message}>
        {t("backup.reading", { fileName })}
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: "center" },
});
