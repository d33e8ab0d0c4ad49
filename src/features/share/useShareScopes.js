import { useTranslation } from "react-i18next";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { useFormatters } from "../../i18n/useFormatters";
import { selectProgress, selectProvinceProgress } from "../../redux/progressSelectors";

/**
 * Returns the maps on offer as `{ provinceCode, name, visitedCount, totalCount, percentage }`: the country (with a
 * null `provinceCode`), the province of `initialProvinceCode`, and the other started provinces by percentage.
 */
export function useShareScopes(initialProvinceCode) {
  const { t } = useTranslation();
  const { formatProvinceName } = useFormatters();
  const countryProgress = useDatasetSelector(selectProgress);
  const provinceScopes = useDatasetSelector(selectProvinceProgress).map(({ province, ...progress }) => ({
    ...progress,
    provinceCode: province.code,
    name: formatProvinceName(province),
  }));

  return [
    { ...countryProgress, provinceCode: null, name: t("share.country") },
    ...provinceScopes.filter((scope) => scope.provinceCode === initialProvinceCode),
    ...provinceScopes
      .filter((scope) => scope.provinceCode !== initialProvinceCode && scope.visitedCount > 0)
      .sort((first, second) => second.percentage - first.percentage),
  ];
}
