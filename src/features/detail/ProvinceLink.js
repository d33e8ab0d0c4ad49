import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { Silhouette } from "../../../components/maps/Silhouette";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { useFormatters } from "../../i18n/useFormatters";
import { selectProvinceProgress } from "../../redux/progressSelectors";

export function ProvinceLink({ provinceCode }) {
  const { t } = useTranslation();
  const { formatProvinceName } = useFormatters();
  const navigation = useNavigation();
  const dataset = useDataset();
  const { province, visitedCount, totalCount } = useDatasetSelector(selectProvinceProgress).find(
    (progress) => progress.province.code === provinceCode,
  );

  return (
    <Card isPadded={false}>
      <ListRow
        hasChevron
        title={formatProvinceName(province)}
        description={t("common.visitedOfTotal", { visitedCount, totalCount })}
        leading={<Silhouette dataset={dataset} provinceCode={provinceCode} size={36} isVisited={visitedCount > 0} />}
        // `pop` returns to a Province screen that is already in the stack, so the two screens cannot pile up.
        onPress={() => navigation.navigate("Province", { provinceCode }, { pop: true })}
      />
    </Card>
  );
}
