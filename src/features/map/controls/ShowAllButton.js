import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../../../components/Card";
import { IconAction } from "../../../../components/IconAction";
import { radius } from "../../../../components/theme";

export function ShowAllButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Card isFloating style={styles.card}>
      <IconAction icon="arrow-collapse-all" size={22} label={t("map.showAll")} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "flex-end", padding: 0, borderRadius: radius.button },
});
