import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { SectionTitle } from "../../../components/SectionTitle";
import { spacing } from "../../../components/theme";
import { useOpenLink } from "../../context/useOpenLink";
import { ATTRIBUTIONS } from "./attributions";

export function AttributionsScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ScreenScrollView>
      <AppText color="textSecondary">{t("settings.attributions.introduction")}</AppText>
      {ATTRIBUTIONS.map(({ id, credit, links }) => (
        <Card key={id} style={styles.card}>
          <SectionTitle>{t(`settings.attributions.${id}.title`)}</SectionTitle>
          <AppText>{t(`settings.attributions.${id}.source`)}</AppText>
          {credit && (
            <AppText variant="caption" color="textSecondary" accessibilityLanguage="es">
              {credit}
            </AppText>
          )}
          <View style={styles.links}>
            {links.map(({ label, url }) => (
              <AppButton
                key={url}
                isCompact
                role="link"
                variant="secondary"
                label={label}
                onPress={() => openLink(url)}
              />
            ))}
          </View>
        </Card>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  links: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
});
