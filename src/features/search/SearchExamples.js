import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "../../../components/AppIcon";
import { CardListItem } from "../../../components/CardListItem";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { SectionTitle } from "../../../components/SectionTitle";
import { spacing } from "../../../components/theme";

const ICON_TILE_SIZE = 36;

const EXAMPLES = [
  { query: "Albarracín", icon: "town-hall", descriptionKey: "search.examples.municipality" },
  { query: "Bulnes", icon: "home-group", descriptionKey: "search.examples.entity" },
  { query: "28189", icon: "email-outline", descriptionKey: "search.examples.postcode" },
  { query: "Gerona", icon: "history", descriptionKey: "search.examples.formerName" },
];

/** Shows what can be searched for. Pressing an example enters it as the query. */
export function SearchExamples({ onChooseQuery }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionTitle style={styles.title}>{t("search.examples.title")}</SectionTitle>
      {EXAMPLES.map(({ query, icon, descriptionKey }, index) => (
        <CardListItem key={query} isFirst={index === 0} isLast={index === EXAMPLES.length - 1}>
          <ListRow
            accessibilityLabel={`${t(descriptionKey)}: ${query}`}
            leading={<IconTile icon={icon} size={ICON_TILE_SIZE} />}
            title={query}
            description={t(descriptionKey)}
            trailing={<AppIcon name="arrow-top-left" color="textMuted" size={18} />}
            onPress={() => onChooseQuery(query)}
          />
        </CardListItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: spacing.xs, marginTop: spacing.lg, marginBottom: spacing.md },
});
