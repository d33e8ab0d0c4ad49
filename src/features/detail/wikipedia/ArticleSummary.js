import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from "../../../../components/theme";
import { showErrorToast } from "../../../../components/toasts";
import { useServices } from "../../../context/ServicesContext";
import { ArticleImage } from "./ArticleImage";
import { getImageFilePageUrl } from "./getImageFilePageUrl";

const LICENSE_URL = "https://creativecommons.org/licenses/by-sa/4.0/";

function CreditLink({ label, onPress }) {
  return (
    <Pressable role="link" onPress={onPress} style={({ pressed }) => [styles.credit, pressed && styles.pressed]}>
      <AppText variant="caption" color="textMuted" style={styles.creditText}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function ArticleSummary({ name, summary: { extract, thumbnailUrl, pageUrl, fetchedAt } }) {
  const { t } = useTranslation();
  const { links } = useServices();

  function openUrl(url) {
    links.openUrl(url).catch(() => showErrorToast(t("detail.wikipedia.linkFailed")));
  }

  return (
    <>
      {thumbnailUrl ? (
        <ArticleImage url={thumbnailUrl} fetchedAt={fetchedAt} label={t("detail.wikipedia.image", { name })} />
      ) : null}
      <AppText selectable accessibilityLanguage="es">
        {extract}
      </AppText>
      <View style={styles.links}>
        <AppButton
          isCompact
          role="link"
          variant="text"
          label={t("detail.wikipedia.readArticle")}
          onPress={() => openUrl(pageUrl)}
          style={styles.articleLink}
        />
        {thumbnailUrl ? (
          <CreditLink
            label={t("detail.wikipedia.imageCredit")}
            onPress={() => openUrl(getImageFilePageUrl(thumbnailUrl) ?? pageUrl)}
          />
        ) : null}
        <CreditLink label={t("detail.wikipedia.license")} onPress={() => openUrl(LICENSE_URL)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, marginVertical: -spacing.sm },
  articleLink: { marginRight: "auto", paddingHorizontal: 0 },
  credit: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  creditText: { textDecorationLine: "underline" },
  pressed: { opacity: PRESSED_OPACITY },
});
