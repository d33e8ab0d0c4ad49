import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { BottomActionBar } from "../../../../components/BottomActionBar";
import { CardListItem } from "../../../../components/CardListItem";
import { Notice } from "../../../../components/Notice";
import { ScreenHeading } from "../../../../components/ScreenHeading";
import { spacing } from "../../../../components/theme";
import { useAnnouncement } from "../../../../components/useAnnouncement";
import { useContentStyle } from "../../../../components/useContentStyle";
import { GroupTabs } from "./GroupTabs";

// The header changes height with the selected group, and FlashList would scroll to keep the first row in place.
const FIXED_SCROLL_POSITION = { disabled: true };

/**
 * The layout of both previews. groups is [{ key, items, renderItem, countColor? }], where key names the texts under
 * backup.groups. children go between the subtitle and the groups, and actions fill the bottom bar.
 */
export function ImportPreview({ title, subtitle, groups, initialGroupKey, actions, children }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [selectedKey, setSelectedKey] = useState(initialGroupKey);
  const nonEmptyGroups = groups.filter(({ items }) => items.length > 0);
  const group = nonEmptyGroups.find(({ key }) => key === selectedKey) ?? nonEmptyGroups[0];
  useAnnouncement(title);

  const header = (
    <View style={styles.header}>
      <ScreenHeading title={title} message={subtitle} />
      {children}
      <GroupTabs groups={groups} selectedKey={group?.key} onSelect={setSelectedKey} />
      {group ? (
        <AppText variant="caption" color="textMuted">
          {t(`backup.groups.${group.key}Hint`)}
        </AppText>
      ) : (
        <Notice tone="neutral" message={t("backup.groups.noneHint")} />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={group?.items ?? []}
        getItemType={() => group?.key}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === group.items.length - 1}>
            {group.renderItem(item)}
          </CardListItem>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      />
      <BottomActionBar>{actions}</BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
