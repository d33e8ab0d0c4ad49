import { useTranslation } from "react-i18next";
import { Notice } from "../../../../components/Notice";
import { useFormatters } from "../../../i18n/useFormatters";

/** States what the import assumes about the file as a whole. content is parseVisitsCsv's result. */
export function CsvNotices({ content: { assumedDayFirstRow, booleanColumns, ignoredColumns } }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const formatColumns = (key, labels) => t(key, { count: labels.length, labels: labels.join(", ") });

  return (
    <>
      {booleanColumns.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t("backup.csv.booleanColumnsTitle")}
          message={formatColumns("backup.csv.booleanColumns", booleanColumns)}
        />
      )}
      {assumedDayFirstRow && (
        <Notice
          message={t("backup.csv.assumedDayFirst", {
            ...assumedDayFirstRow,
            date: formatVisitDate(assumedDayFirstRow.date),
          })}
        />
      )}
      {ignoredColumns.length > 0 && <Notice message={formatColumns("backup.csv.ignoredColumns", ignoredColumns)} />}
    </>
  );
}
