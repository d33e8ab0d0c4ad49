import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radius, useAppTheme } from "../../../components/theme";
import { useFormatters } from "../../i18n/useFormatters";
import { IMAGE_ASPECT_RATIO, IMAGE_SIZE, ShareImage } from "./ShareImage";

/**
 * Shows the image at `width`. The image itself is laid out with one device pixel per exported pixel and then scaled,
 * because a capture of a smaller view would be an enlarged bitmap. Only the preview has rounded corners.
 */
export function SharePreview({ imageRef, scope, imageColors, width }) {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useAppTheme();
  const { formatPercentage } = useFormatters();
  const imageWidth = IMAGE_SIZE.pixelWidth / useWindowDimensions().scale;
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t("share.previewLabel", { ...scope, percentage: formatPercentage(scope.percentage) })}
      style={[styles.frame, { borderColor: colors.border, boxShadow: floatingShadow }]}
    >
      <View style={[styles.clip, { width, height: width / IMAGE_ASPECT_RATIO }]}>
        <View style={{ width: imageWidth, transform: [{ scale: width / imageWidth }] }}>
          <ShareImage ref={imageRef} scope={scope} colors={imageColors} width={imageWidth} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", margin: -1, borderRadius: radius.card + 1, borderWidth: 1 },
  clip: { alignItems: "center", justifyContent: "center", overflow: "hidden", borderRadius: radius.card },
});
