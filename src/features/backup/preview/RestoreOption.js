import { useTranslation } from "react-i18next";
import { Card } from "../../../../components/Card";
import { CheckCircle } from "../../../../components/CheckCircle";
import { ListRow } from "../../../../components/ListRow";

/**
 * Offers what a merge loses to later deletions: deletedCount whole visits, and the date, note or photos of
 * incompleteCount visits that are on the map.
 */
export function RestoreOption({ deletedCount, incompleteCount, isChecked, onPress }) {
  const { t } = useTranslation();
  const textKey = deletedCount > 0 ? "restoreDeleted" : "restoreDetails";
  const count = deletedCount || incompleteCount;
  const sentences = [
    t(`backup.json.${textKey}Hint`, { count }),
    deletedCount > 0 && incompleteCount > 0 && t("backup.json.alsoRestoresDetails", { count: incompleteCount }),
  ];

  return (
    <Card isPadded={false}>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={t(`backup.json.${textKey}`, { count })}
        description={sentences.filter(Boolean).join(" ")}
        trailing={<CheckCircle isChecked={isChecked} />}
        onPress={onPress}
      />
    </Card>
  );
}
