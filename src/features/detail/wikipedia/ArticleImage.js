import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radius, spacing, useAppTheme } from "../../../../components/theme";
import { useServices } from "../../../context/ServicesContext";

const MAX_PHOTOGRAPH_HEIGHT = 240;

/** An image that fails to load is hidden until the summary is fetched again. */
export function ArticleImage({ url, fetchedAt, label }) {
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const { wikipedia } = useServices();
  const [failedFetchedAt, setFailedFetchedAt] = useState(null);
  if (failedFetchedAt === fetchedAt) {
    return null;
  }

  // Wikimedia serves flags, coats of arms and maps as PNG. Unlike photographs, they must not be cropped.
  const isDrawing = /\.png(\?|$)/i.test(url);
  const photographStyle = { height: Math.min(width / 2, MAX_PHOTOGRAPH_HEIGHT) };
  return (
    <View style={[styles.frame, isDrawing ? styles.drawing : photographStyle, { backgroundColor: colors.fill }]}>
      <Image
        accessible
        role="img"
        accessibilityIgnoresInvertColors
        accessibilityLabel={label}
        source={{ uri: url, headers: wikipedia.requestHeaders }}
        contentFit={isDrawing ? "contain" : "cover"}
        onError={() => setFailedFetchedAt(fetchedAt)}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.tile, overflow: "hidden" },
  drawing: { height: 140, padding: spacing.lg },
  image: { flex: 1 },
});
