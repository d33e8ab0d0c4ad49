import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";
import { AppIcon } from "../../../components/AppIcon";
import { ListRow } from "../../../components/ListRow";
import { Silhouette } from "../../../components/maps/Silhouette";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { useFormatters } from "../../i18n/useFormatters";
import { selectVisitedCodes } from "../../redux/progressSelectors";
import { splitLabelByMatch } from "./splitLabelByMatch";

const SILHOUETTE_SIZE = 36;

/** A search result or a recent choice. The parts of its label that match `query` are bold. */
export function PlaceRow({ place, query, onPress }) {
  const { label, placeType, municipalityCode } = place;
  const { t } = useTranslation();
  const { formatProvinceName } = useFormatters();
  const dataset = useDataset();
  const isVisited = useDatasetSelector(selectVisitedCodes).has(municipalityCode);

  const municipality = dataset.getMunicipality(municipalityCode);
  const title = placeType === "postcode" ? `${label} ${municipality.name}` : label;
  const provinceName = formatProvinceName(dataset.getProvince(municipality.provinceCode));
  const typeText = t(`search.placeTypes.${placeType}`, { municipality: municipality.name });
  const visitedText = isVisited ? t("common.visited") : t("common.notVisited");

  return (
    <ListRow
      accessibilityLabel={[title, typeText, provinceName, visitedText].join(", ")}
      accessibilityHint={t("search.rowHint")}
      leading={
        <Silhouette
          dataset={dataset}
          municipalityCode={municipalityCode}
          size={SILHOUETTE_SIZE}
          isVisited={isVisited}
        />
      }
      title={query === "" ? title : <HighlightedLabel label={title} query={query} />}
      description={`${typeText} · ${provinceName}`}
      trailing={isVisited && <AppIcon name="check-circle" color="successFill" size={20} scalesWithText />}
      onPress={onPress}
    />
  );
}

function HighlightedLabel({ label, query }) {
  return splitLabelByMatch(label, query).map(({ text, isMatch }, index) => (
    <Text key={index} style={isMatch ? styles.match : styles.remainder}>
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  match: { fontWeight: "700" },
  remainder: { fontWeight: "400" },
});
