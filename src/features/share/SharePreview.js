import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, useAppTheme } from "../../../components/theme";
import { useFormatters } from "../../i18n/useFormatters";
import { IMAGE_ASPECT_RATIO, LAYOUT_WIDTH, ShareImage } from "./ShareImage";

/** Shows the image scaled to `width`. The scale and the rounded corners are outside the captured view. */
export function SharePreview({ imageRef, scope, imageColors, width }) {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useAppTheme();
  const { formatPercentage } = useFormatters();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t("share.previewLabel", { ...scope, percentage: formatPercentage(scope.percentage) })}
      style={[styles.frame, { borderColor: colors.border, boxShadow: floatingShadow }]}
    >
      <View style={[styles.clip, { width, height: width / IMAGE_ASPECT_RATIO }]}>
        <View style={{ width: LAYOUT_WIDTH, transform: [{ scale: width / LAYOUT_WIDTH }] }}>
          <ShareImage ref={imageRef} scope={scope} colors={imageColors} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", margin: -1, borderRadius: radius.card + 1, borderWidth: 1 },
  clip: { alignItems: "center", justifyContent: "center", overflow: "hidden", borderRadius: radius.card },
});
