import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";
import { MessageState } from "../../../../components/MessageState";
import { spacing, useAppTheme } from "../../../../components/theme";
import { useVisitPhotoSource } from "../../../context/useVisitPhotoSource";
import { UNAVAILABLE_PHOTO_ICONS } from "../photos/unavailablePhotoIcons";

export function PhotoPage({ municipalityCode, photo }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const { uri, status: sourceStatus } = useVisitPhotoSource(municipalityCode, photo);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const status = hasLoadFailed ? "loadFailed" : sourceStatus;
  // The gallery derives its pan bounds from the size of this view, so the view must match the image.
  const [aspectRatio, setAspectRatio] = useState(null);

  if (status === "loading") {
    return <ActivityIndicator color={colors.text} />;
  }
  if (status !== "ready") {
    return (
      <View style={{ width: width - 2 * spacing.lg }}>
        <MessageState
          tone="neutral"
          icon={UNAVAILABLE_PHOTO_ICONS[status]}
          title={t(`detail.photos.${status}.title`)}
          message={t(`detail.photos.${status}.message`)}
        />
      </View>
    );
  }
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri }}
      allowDownscaling={false}
      // The cache key is the URI, so a cached ph:// image can have the size of a thumbnail.
      cachePolicy="none"
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasLoadFailed(true)}
      style={aspectRatio ? fitContainer(aspectRatio, { width, height }) : { width, height }}
    />
  );
}
