import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { PhotoThumbnail } from "../../../../components/media/PhotoThumbnail";
import { MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from "../../../../components/theme";
import { useVisitPhotoSource } from "../../../context/useVisitPhotoSource";
import { TileButton } from "./TileButton";
import { UNAVAILABLE_PHOTO_ICONS } from "./unavailablePhotoIcons";
import { useRemovePhoto } from "./useRemovePhoto";

export function AttachedPhotoTile({ municipalityCode, photo, label, size, onPress }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { uri, status } = useVisitPhotoSource(municipalityCode, photo);
  const removePhoto = useRemovePhoto(municipalityCode);
  const unavailableIcon = UNAVAILABLE_PHOTO_ICONS[status];

  if (!unavailableIcon) {
    return (
      <TileButton label={label} onPress={onPress}>
        <PhotoThumbnail uri={uri} size={size} />
      </TileButton>
    );
  }

  const borderColor = colors.border;
  return (
    <View
      style={[styles.placeholder, { width: size, minHeight: size, borderColor, backgroundColor: colors.background }]}
    >
      <TileButton label={`${label}, ${t(`detail.photos.${status}.title`)}`} onPress={onPress} style={styles.status}>
        <AppIcon name={unavailableIcon} color="textMuted" size={20} />
        <AppText variant="caption" color="textSecondary" style={styles.statusText}>
          {t(`detail.photos.${status}.label`)}
        </AppText>
      </TileButton>
      {status === "deleted" && (
        <TileButton
          label={t("detail.photos.remove")}
          onPress={() => removePhoto(photo.id)}
          style={[styles.remove, { borderColor }]}
        >
          <AppText variant="caption" weight="700" color="danger">
            {t("detail.photos.remove")}
          </AppText>
        </TileButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { borderRadius: radius.tile, borderWidth: 1 },
  status: { flexGrow: 1, gap: 2, padding: spacing.xs },
  statusText: { textAlign: "center" },
  remove: { minHeight: MIN_TOUCH_SIZE, borderRadius: 0, borderTopWidth: 1 },
});
