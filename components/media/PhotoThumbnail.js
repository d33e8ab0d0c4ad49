import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "../AppIcon";
import { radius, useAppTheme } from "../theme";

const FADE_DURATION_MS = 150;

/** A square photo over a placeholder, which shows while the image loads, if it fails, and when `uri` is null. */
export function PhotoThumbnail({ uri, size, onError }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors.track }]}>
      <AppIcon name="image-outline" color="textMuted" />
      {uri ? (
        <Image
          accessibilityIgnoresInvertColors
          testID="thumbnail-image"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="cover"
          transition={FADE_DURATION_MS}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.tile, overflow: "hidden" },
});
