import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useAppTheme } from "../../../../components/theme";
import { useServices } from "../../../context/ServicesContext";

/** An image that fails to load is hidden until the summary is fetched again. */
export function ArticleImage({ url, fetchedAt, label }) {
  const { colors } = useAppTheme();
  const { wikipedia } = useServices();
  const [failedFetchedAt, setFailedFetchedAt] = useState(null);
  if (failedFetchedAt === fetchedAt) {
    return null;
  }

  // Wikimedia serves flags, coats of arms and maps as PNG. Unlike photographs, they must not be cropped.
  const isDrawing = /\.png(\?|$)/i.test(url);
  return (
    <View style={[styles.frame, isDrawing ? styles.drawing : styles.photograph, { backgroundColor: colors.fill }]}>
      <Image
        accessible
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
  photograph: { aspectRatio: 16 / 9 },
  drawing: { height: 140, padding: spacing.lg },
  image: { flex: 1 },
});
