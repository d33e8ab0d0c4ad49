import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { SectionTitle } from "../../../../components/SectionTitle";
import { spacing, useAppTheme } from "../../../../components/theme";
import { selectVisitPhotos } from "../../../redux/visitSelectors";
import { MAX_PHOTO_COUNT } from "../../../visits/limits";
import { AttachedPhotoTile } from "./AttachedPhotoTile";
import { KeepCopyNotice } from "./KeepCopyNotice";
import { PhotoSuggestions } from "./PhotoSuggestions";
import { TileButton } from "./TileButton";
import { usePhotoAttachment } from "./usePhotoAttachment";

// The padding and the border of a Card.
const CARD_INSET = spacing.lg + 1;
const MIN_TILE_SIZE = 88;
// The grid has up to six tiles, five photos and the add button, so each of these counts fills its rows.
const COLUMN_COUNTS = [6, 3, 2];

function useGridLayout(cardWidth) {
  const { fontScale } = useWindowDimensions();
  const gridWidth = cardWidth - 2 * CARD_INSET;
  const layouts = COLUMN_COUNTS.map((columnCount) => ({
    columnCount,
    tileSize: Math.floor((gridWidth - (columnCount - 1) * spacing.sm) / columnCount),
  }));
  return layouts.find(({ tileSize }) => tileSize >= MIN_TILE_SIZE * fontScale) ?? layouts.at(-1);
}

function AddPhotoTile({ isFull, isBusy, onPress, style }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = isFull ? "textMuted" : "primary";
  const limitMessage = isFull ? t("detail.photos.limit", { limit: MAX_PHOTO_COUNT }) : undefined;
  return (
    <TileButton
      label={t("detail.photos.add")}
      aria-valuetext={limitMessage}
      disabled={isFull || isBusy}
      onPress={onPress}
      style={[
        styles.addTile,
        style,
        { backgroundColor: isFull ? colors.background : colors.primarySoft, borderColor: `${colors[color]}66` },
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors.primary} /> : <AppIcon name="plus" color={color} size={24} />}
      <AppText variant="caption" weight="600" color={color} style={styles.addLabel}>
        {limitMessage ?? t("detail.photos.add")}
      </AppText>
    </TileButton>
  );
}

function PendingPhotoTile({ size }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <TileButton
      disabled
      aria-busy
      label={t("detail.photos.adding")}
      style={{ width: size, height: size, backgroundColor: colors.track }}
    >
      <ActivityIndicator color={colors.textSecondary} />
    </TileButton>
  );
}

export function PhotosSection({ municipalityCode, width }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { columnCount, tileSize } = useGridLayout(width);
  const photos = useSelector((state) => selectVisitPhotos(state, municipalityCode));
  const { pendingSources, isPicking, freeSlotCount, attachFromPicker, attachSuggestion } = usePhotoAttachment(
    municipalityCode,
    photos.length,
  );
  const isLastRowFull = (photos.length + pendingSources.length) % columnCount === 0;

  return (
    <Card isPadded={false}>
      <View style={styles.titleRow}>
        <SectionTitle>{t("detail.photos.title")}</SectionTitle>
        <AppText isTabular variant="overline" color="textMuted">{`${photos.length} / ${MAX_PHOTO_COUNT}`}</AppText>
      </View>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <AttachedPhotoTile
            key={photo.id}
            municipalityCode={municipalityCode}
            photo={photo}
            label={t("detail.photos.position", { position: index + 1, total: photos.length })}
            size={tileSize}
            onPress={() => navigation.navigate("PhotoViewer", { municipalityCode, photoId: photo.id })}
          />
        ))}
        {pendingSources.map(({ uri }) => (
          <PendingPhotoTile key={uri} size={tileSize} />
        ))}
        <AddPhotoTile
          isFull={freeSlotCount === 0}
          isBusy={isPicking}
          onPress={attachFromPicker}
          style={isLastRowFull ? styles.fullWidthTile : { width: tileSize, minHeight: tileSize }}
        />
      </View>
      {photos.map((photo, index) => (
        <KeepCopyNotice key={photo.id} municipalityCode={municipalityCode} photo={photo} position={index + 1} />
      ))}
      <PhotoSuggestions
        municipalityCode={municipalityCode}
        excludedPhotos={[...photos, ...pendingSources]}
        canAttach={freeSlotCount > 0}
        onAttach={attachSuggestion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", justifyContent: "space-between", padding: spacing.lg, paddingBottom: spacing.md },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  addTile: { gap: 2, padding: spacing.xs, borderWidth: 1, borderStyle: "dashed" },
  fullWidthTile: { width: "100%", minHeight: 76 },
  addLabel: { textAlign: "center" },
});
