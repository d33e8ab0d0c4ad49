import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from "../../../../components/theme";
import { useOpenLink } from "../../../context/useOpenLink";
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
  const openLink = useOpenLink();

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
          onPress={() => openLink(pageUrl)}
          style={styles.articleLink}
        />
        <View style={styles.credits}>
          {thumbnailUrl ? (
            <CreditLink
              label={t("detail.wikipedia.imageCredit")}
              onPress={() => openLink(getImageFilePageUrl(thumbnailUrl) ?? pageUrl)}
            />
          ) : null}
          <CreditLink label={t("detail.wikipedia.license")} onPress={() => openLink(LICENSE_URL)} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, marginVertical: -spacing.sm },
  articleLink: { marginRight: "auto", paddingHorizontal: 0 },
  credits: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  credit: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  creditText: { textDecorationLine: "underline" },
  pressed: { opacity: PRESSED_OPACITY },
});
