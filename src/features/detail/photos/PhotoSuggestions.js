import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ListRow } from "../../../../components/ListRow";
import { RowDivider } from "../../../../components/RowDivider";
import { SectionTitle } from "../../../../components/SectionTitle";
import { spacing } from "../../../../components/theme";
import { useServices } from "../../../context/ServicesContext";
import { isAssetAttached } from "./attachPhotoCopy";
import { SuggestionList } from "./SuggestionList";
import { usePhotoSuggestions } from "./usePhotoSuggestions";

function ActionRow({ icon = "image-search-outline", ...rowProps }) {
  return (
    <>
      <RowDivider />
      <ListRow hasChevron icon={icon} {...rowProps} />
    </>
  );
}

/** Lists the library's photos of a municipality, except `excludedPhotos`, or the action that would find some. */
export function PhotoSuggestions({ municipalityCode, excludedPhotos, canAttach, onAttach }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const navigation = useNavigation();
  const { status, suggestions, isLimited } = usePhotoSuggestions(municipalityCode);

  function openPhotoScan() {
    navigation.navigate("PhotoScan");
  }

  if (status === "loading") {
    return null;
  }
  if (status === "denied") {
    return (
      <ActionRow
        icon="lock-outline"
        title={t("common.openSettings")}
        description={t("detail.suggestions.denied")}
        onPress={() => links.openSettings()}
      />
    );
  }
  if (status === "noIndex") {
    return (
      <ActionRow
        title={t("detail.suggestions.search")}
        description={t("detail.suggestions.searchHint")}
        onPress={openPhotoScan}
      />
    );
  }

  const remainingSuggestions = suggestions.filter(({ assetId }) => !isAssetAttached(excludedPhotos, assetId));
  if (remainingSuggestions.length === 0) {
    const emptyMessage = isLimited ? t("detail.suggestions.noneWithLimitedAccess") : t("detail.suggestions.none");
    return (
      <ActionRow
        title={t("detail.suggestions.searchAgain")}
        description={suggestions.length > 0 ? t("detail.suggestions.allAttached") : emptyMessage}
        onPress={openPhotoScan}
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionTitle>{canAttach ? t("detail.suggestions.titleWithHint") : t("detail.suggestions.title")}</SectionTitle>
      <SuggestionList suggestions={remainingSuggestions} onAttach={onAttach} onScan={openPhotoScan} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
