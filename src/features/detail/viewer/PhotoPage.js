import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";
import { MessageState } from "../../../../components/MessageState";
import { spacing, useAppTheme } from "../../../../components/theme";
import { useVisitPhotoSource } from "../../../context/useVisitPhotoSource";
import { UNAVAILABLE_PHOTO_ICONS } from "../photos/unavailablePhotoIcons";

// expo-image emits neither onLoad nor onError when PhotoKit returns no image, as for an iCloud-only asset offline.
export const IMAGE_LOAD_TIMEOUT_MS = 10_000;

function PhotoStatus({ status }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  if (status === "loading") {
    return <ActivityIndicator color={colors.text} />;
  }
  return (
    <MessageState
      tone="neutral"
      icon={UNAVAILABLE_PHOTO_ICONS[status]}
      title={t(`detail.photos.${status}.title`)}
      message={t(`detail.photos.${status}.message`)}
      style={{ width: width - 2 * spacing.lg }}
    />
  );
}

function PhotoImage({ uri }) {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoaded = aspectRatio !== null;

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasFailed(true), IMAGE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // The gallery derives its pan bounds from the size of this view, so the view must match the image.
  return (
    <View style={[styles.frame, isLoaded ? fitContainer(aspectRatio, { width, height }) : { width, height }]}>
      <Image
        accessibilityIgnoresInvertColors
        testID="viewer-image"
        source={{ uri }}
        allowDownscaling={false}
        // The cache key is the URI, so a cached ph:// image can have the size of a thumbnail.
        cachePolicy="none"
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {!isLoaded && <PhotoStatus status={hasFailed ? "loadFailed" : "loading"} />}
    </View>
  );
}

export function PhotoPage({ municipalityCode, photo }) {
  const { uri, status } = useVisitPhotoSource(municipalityCode, photo);
  return status === "ready" ? <PhotoImage key={uri} uri={uri} /> : <PhotoStatus status={status} />;
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
});
