import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { AppIcon } from "../../../../components/AppIcon";
import { PhotoThumbnail } from "../../../../components/media/PhotoThumbnail";
import { spacing, useAppTheme } from "../../../../components/theme";
import { useServices } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";
import { TileButton } from "./TileButton";

const TILE_SIZE = 64;

function SuggestionTile({ suggestion, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { photoLibrary } = useServices();
  // The index lists an asset until the next scan, also if it has been deleted or is no longer allowed.
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (isUnreadable) {
    return null;
  }

  const { assetId, creationTime } = suggestion;
  const label = creationTime
    ? t("detail.suggestions.addWithDate", { date: formatDateTime(creationTime) })
    : t("detail.suggestions.add");
  return (
    <TileButton label={label} onPress={() => onPress(suggestion)} style={styles.suggestion}>
      <PhotoThumbnail uri={photoLibrary.getAssetUri(assetId)} size={TILE_SIZE} onError={() => setIsUnreadable(true)} />
    </TileButton>
  );
}

export function SuggestionList({ suggestions, onAttach, onScan }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <FlatList
      horizontal
      data={suggestions}
      keyExtractor={({ assetId }) => assetId}
      renderItem={({ item }) => <SuggestionTile suggestion={item} onPress={onAttach} />}
      ListFooterComponent={
        <TileButton
          label={t("detail.suggestions.searchAgain")}
          onPress={onScan}
          style={[styles.scanButton, { backgroundColor: colors.primarySoft }]}
        >
          <AppIcon name="image-search-outline" color="primary" />
        </TileButton>
      }
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  suggestion: { marginRight: spacing.sm },
  scanButton: { width: TILE_SIZE, height: TILE_SIZE },
});
