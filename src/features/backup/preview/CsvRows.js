import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { CheckCircle } from "../../../../components/CheckCircle";
import { ListRow } from "../../../../components/ListRow";
import { useAppTheme } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";
import { MAX_NOTE_LENGTH } from "../../../visits/limits";
import { MunicipalityRow } from "./MunicipalityRow";

const MAX_LISTED_ROW_NUMBERS = 3;

function formatRowNumbers(t, rowNumbers) {
  const ellipsis = rowNumbers.length > MAX_LISTED_ROW_NUMBERS ? "…" : "";
  const numbers = rowNumbers.slice(0, MAX_LISTED_ROW_NUMBERS).join(", ") + ellipsis;
  return t("backup.csv.rowNumbers", { count: rowNumbers.length, numbers });
}

export function CsvVisitRow({ visit, effects }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  return (
    <MunicipalityRow
      municipalityCode={visit.municipalityCode}
      details={[formatVisitDate(visit.date), formatRowNumbers(t, visit.rowNumbers)]}
      note={visit.note}
      effects={effects}
    />
  );
}

export function ExistingVisitRow({ visit, before, after }) {
  const { t } = useTranslation();
  const effects = [
    before.date !== after.date && t("backup.effects.addsDate"),
    before.note !== after.note && t("backup.effects.addsNote"),
    visit.date && visit.date !== after.date && t("backup.effects.keepsDate"),
    visit.note && visit.note !== after.note && t("backup.effects.keepsNote"),
  ];
  return <CsvVisitRow visit={visit} effects={effects} />;
}

/** Pressing the chosen candidate again clears the choice. */
export function AmbiguousRow({ row, chosenCode, onChoose }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  return (
    <View role="radiogroup">
      <View style={{ backgroundColor: colors.background }}>
        <ListRow
          accessible
          title={t("backup.csv.quotedCells", { label: row.label })}
          description={[formatRowNumbers(t, [row.rowNumber]), t(`backup.causes.${row.cause}`)].join(" · ")}
        />
      </View>
      {row.candidateCodes.map((code) => {
        const { population } = dataset.getMunicipality(code);
        const isChosen = code === chosenCode;
        return (
          <MunicipalityRow
            key={code}
            role="radio"
            aria-checked={isChosen}
            municipalityCode={code}
            isVisited={isChosen}
            details={[population !== null && t("common.people", { count: population })]}
            trailing={<CheckCircle isChecked={isChosen} />}
            onPress={() => onChoose(isChosen ? null : code)}
          />
        );
      })}
    </View>
  );
}

export function RejectedRow({ row }) {
  const { t } = useTranslation();
  return (
    <ListRow accessible title={row.label || t("backup.csv.noName")} description={formatRowNumbers(t, [row.rowNumber])}>
      <AppText variant="caption" color={row.cause === "notVisited" ? "textMuted" : "warning"}>
        {t(`backup.causes.${row.cause}`, { ...row, maxNoteLength: MAX_NOTE_LENGTH })}
      </AppText>
    </ListRow>
  );
}
