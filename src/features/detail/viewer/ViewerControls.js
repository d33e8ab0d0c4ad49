import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { IconAction } from "../../../../components/IconAction";
import { darkTheme, MIN_TOUCH_SIZE, spacing } from "../../../../components/theme";
import { useContentStyle } from "../../../../components/useContentStyle";
import { useFormatters } from "../../../i18n/useFormatters";

const MAX_ACTIONS_WIDTH = 420;
const INDEX_OFFSETS_BY_ACTION = { increment: 1, decrement: -1 };

/** VoiceOver users change the photo by adjusting the title. */
export function ViewerTopBar({ photo, index, photoCount, onIndexChange, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { top, left, right } = useSafeAreaInsets();
  const position = t("detail.photos.position", { position: index + 1, total: photoCount });
  return (
    <View
      style={[styles.bar, styles.topBar, { paddingTop: top, paddingHorizontal: spacing.xs + Math.max(left, right) }]}
    >
      <IconAction icon="close" color="text" label={t("common.close")} onPress={onClose} />
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t("detail.photos.title")}
        aria-valuetext={position}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={(event) => onIndexChange(index + INDEX_OFFSETS_BY_ACTION[event.nativeEvent.actionName])}
        style={styles.title}
      >
        <AppText variant="headline">{position}</AppText>
        {photo.creationTime ? (
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(photo.creationTime)}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function ViewerBottomBar({ isFirst, canKeepCopy, onKeepCopy, onMakeFirst, onRemove }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle({ maxWidth: MAX_ACTIONS_WIDTH });
  return (
    <View style={[styles.bar, styles.bottomBar, contentStyle]}>
      {canKeepCopy ? (
        <AppButton
          isCompact
          icon="image-check-outline"
          label={t("detail.photos.keepCopy")}
          onPress={onKeepCopy}
          style={styles.action}
        />
      ) : (
        <AppButton
          isCompact
          variant="neutral"
          icon={isFirst ? "star" : "star-outline"}
          label={isFirst ? t("detail.photos.isFirst") : t("detail.photos.makeFirst")}
          disabled={isFirst}
          onPress={onMakeFirst}
          style={styles.action}
        />
      )}
      <AppButton
        isCompact
        variant="dangerText"
        icon="trash-can-outline"
        label={t("detail.photos.remove")}
        onPress={onRemove}
        style={[styles.action, styles.removeAction]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    backgroundColor: `${darkTheme.colors.mapBackground}cc`,
  },
  topBar: { top: 0, alignItems: "center" },
  title: { flex: 1, alignItems: "center", marginRight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
  bottomBar: { bottom: 0, flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
  removeAction: { backgroundColor: darkTheme.colors.dangerSoft },
});
