import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CardListItem } from "../../../components/CardListItem";
import { spacing } from "../../../components/theme";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { selectProvinceProgress } from "../../redux/progressSelectors";
import { ChartCard } from "./chart/ChartCard";
import { ListOptionSelector } from "./ListOptionSelector";
import { buildProgressRows } from "./overview/buildProgressRows";
import { CommunityRow, ProvinceRow } from "./overview/ProgressRows";
import { SummaryCard } from "./overview/SummaryCard";
import { OverviewList } from "./OverviewList";
import { LatestVisitsCard } from "./timeline/LatestVisitsCard";
import { useOverviewLayout } from "./useOverviewLayout";
import { useShareButton } from "./useShareButton";

const ORDERS = ["percentage", "name", "community"];

function renderRow({ item: { type, progress, isFirst, isLast } }) {
  return (
    <View style={isLast && styles.lastRow}>
      <CardListItem isFirst={isFirst} isLast={isLast}>
        {type === "community" ? <CommunityRow progress={progress} /> : <ProvinceRow progress={progress} />}
      </CardListItem>
    </View>
  );
}

export function StatsScreen() {
  const { t } = useTranslation();
  const dataset = useDataset();
  const { hasTwoPanes, overviewWidth } = useOverviewLayout();
  const provinceProgress = useDatasetSelector(selectProvinceProgress);
  const [order, setOrder] = useState("percentage");
  const rows = useMemo(
    () => buildProgressRows(provinceProgress, dataset.getCommunities(), order),
    [provinceProgress, dataset, order],
  );
  const orderOptions = ORDERS.map((value) => ({ value, label: t(`stats.order.${value}`) }));
  useShareButton();

  return (
    <OverviewList
      overview={
        <>
          <SummaryCard />
          <ChartCard width={overviewWidth} />
          {hasTwoPanes && <LatestVisitsCard />}
        </>
      }
      controls={<ListOptionSelector options={orderOptions} value={order} onChange={setOrder} />}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.md },
});
