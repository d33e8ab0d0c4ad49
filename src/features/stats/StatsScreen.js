import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CardListItem } from "../../../components/CardListItem";
import { ChipSelector } from "../../../components/ChipSelector";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { spacing } from "../../../components/theme";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { selectProvinceProgress } from "../../redux/progressSelectors";
import { ChartCard } from "./chart/ChartCard";
import { buildProgressRows } from "./overview/buildProgressRows";
import { CommunityRow, ProvinceRow } from "./overview/ProgressRows";
import { SummaryCard } from "./overview/SummaryCard";
import { OverviewList } from "./OverviewList";
import { LatestVisitsCard } from "./timeline/LatestVisitsCard";
import { useOverviewLayout } from "./useOverviewLayout";
import { useShareButton } from "./useShareButton";

const ORDERS = ["percentage", "name", "community"];
const MIN_SEGMENTED_WIDTH = 320;

/** With large text, three segments would break their words, so the options become chips. */
function OrderControl({ order, onChange }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const options = ORDERS.map((value) => ({ value, label: t(`stats.order.${value}`) }));
  if (width < MIN_SEGMENTED_WIDTH * fontScale) {
    return <ChipSelector isWrapped options={options} value={order} onChange={onChange} />;
  }
  return <SegmentedControl options={options} value={order} onChange={onChange} />;
}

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
  const dataset = useDataset();
  const { hasTwoPanes, overviewWidth } = useOverviewLayout();
  const provinceProgress = useDatasetSelector(selectProvinceProgress);
  const [order, setOrder] = useState("percentage");
  const rows = useMemo(
    () => buildProgressRows(provinceProgress, dataset.getCommunities(), order),
    [provinceProgress, dataset, order],
  );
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
      controls={<OrderControl order={order} onChange={setOrder} />}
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
