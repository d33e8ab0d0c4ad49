import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { PRESSED_OPACITY, radius, spacing, useAppTheme } from "../../../../components/theme";
import { useFormatters } from "../../../i18n/useFormatters";

// The window width that a tile needs for its longest label at a font scale of 1, margins included.
const MIN_WIDTH_PER_TILE = 90;
const TWO_COLUMN_FLEX_BASIS = "40%";

/** One tile per group, with its item count. The selected tile decides which items the preview lists. */
export function GroupTabs({ groups, selectedKey, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatInteger } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width >= groups.length * MIN_WIDTH_PER_TILE * fontScale;
  const flexBasis = fitsOneRow ? 0 : TWO_COLUMN_FLEX_BASIS;

  return (
    <View style={styles.tabs}>
      {groups.map(({ key, items, countColor }) => {
        const label = t(`backup.groups.${key}`);
        const countText = formatInteger(items.length);
        const isSelected = key === selectedKey;
        const isEmpty = items.length === 0;
        return (
          <Pressable
            key={key}
            role="button"
            accessibilityLabel={`${label}: ${countText}`}
            aria-selected={isSelected}
            disabled={isEmpty}
            onPress={() => onSelect(key)}
            style={({ pressed }) => [
              styles.tab,
              { flexBasis, backgroundColor: colors.surface, borderColor: colors.border },
              isSelected && { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
              pressed && styles.pressed,
            ]}
          >
            <AppText isTabular variant="title" color={isEmpty ? "textMuted" : countColor}>
              {countText}
            </AppText>
            <AppText variant="caption" weight="600" color={isSelected ? "primary" : "textMuted"}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
