import { FlashList } from "@shopify/flash-list";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../../components/theme";
import { PANE_GAP, useOverviewLayout } from "./useOverviewLayout";

// By default FlashList follows its first visible row, so a new sort order or filter would scroll the list.
const FIXED_SCROLL_POSITION = { disabled: true };

/** A FlashList headed by `controls`. `overview` goes above both, or in its own pane when the window is wide. */
export function OverviewList({ overview, controls, ...listProps }) {
  const { hasTwoPanes, contentStyle } = useOverviewLayout();
  const { paddingHorizontal: margin, ...verticalPadding } = contentStyle;
  const leftPaneStyle = { ...verticalPadding, paddingLeft: margin, paddingRight: PANE_GAP / 2, gap: spacing.md };
  const rightPaneStyle = { ...verticalPadding, paddingLeft: PANE_GAP / 2, paddingRight: margin };
  const inlineOverview = hasTwoPanes ? null : overview;
  return (
    <View style={styles.panes}>
      {hasTwoPanes && (
        <ScrollView style={styles.pane} contentContainerStyle={leftPaneStyle}>
          {overview}
        </ScrollView>
      )}
      <View style={styles.pane}>
        <FlashList
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
          contentContainerStyle={hasTwoPanes ? rightPaneStyle : contentStyle}
          ListHeaderComponent={
            inlineOverview || controls ? (
              <View style={styles.header}>
                {inlineOverview}
                {controls}
              </View>
            ) : null
          }
          {...listProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
