import { useLayoutEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { CardListItem } from "../../../components/CardListItem";
import { ChipSelector } from "../../../components/ChipSelector";
import { MessageState } from "../../../components/MessageState";
import { spacing } from "../../../components/theme";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { useFormatters } from "../../i18n/useFormatters";
import { selectProvinceProgress, selectVisitedCodes } from "../../redux/progressSelectors";
import { ListOptionSelector } from "./ListOptionSelector";
import { OverviewList } from "./OverviewList";
import { ProvinceMunicipalityRow } from "./province/ProvinceMunicipalityRow";
import { ProvinceMapCard } from "./province/ProvinceMapCard";
import { useRowMarks } from "./province/useRowMarks";
import { LatestVisitsCard } from "./timeline/LatestVisitsCard";
import { useOverviewLayout } from "./useOverviewLayout";
import { useShareButton } from "./useShareButton";

function MarkOptions({ dateChoice, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: "today", label: t("stats.province.today") },
    { value: "none", label: t("common.unknownDate") },
  ];
  return (
    <View style={styles.markOptions}>
      <AppText variant="caption" color="textSecondary" style={styles.markHint}>
        {t("stats.province.markHint")}
      </AppText>
      <ChipSelector isWrapped options={options} value={dateChoice} onChange={onChange} />
    </View>
  );
}

function EmptyList({ tab, provinceName, onShare }) {
  const { t } = useTranslation();
  if (tab === "visited") {
    return (
      <MessageState
        icon="gesture-tap-hold"
        title={t("stats.province.noVisitsTitle")}
        message={t("stats.province.noVisitsMessage")}
      />
    );
  }
  return (
    <MessageState
      icon="check-decagram"
      tone="warning"
      title={t("stats.province.completeTitle")}
      message={t("stats.province.completeMessage", { name: provinceName })}
    >
      <AppButton icon="export-variant" label={t("stats.province.shareMap")} onPress={onShare} />
    </MessageState>
  );
}

export function ProvinceScreen({ navigation, route }) {
  const { provinceCode } = route.params;
  const { t } = useTranslation();
  const dataset = useDataset();
  const { height } = useWindowDimensions();
  const { hasTwoPanes, overviewWidth } = useOverviewLayout();
  const progress = useDatasetSelector(selectProvinceProgress).find(({ province }) => province.code === provinceCode);
  const visitedCodes = useDatasetSelector(selectVisitedCodes);
  const provinceName = useFormatters().formatProvinceName(progress.province);
  const [tab, setTab] = useState(progress.isComplete ? "visited" : "toVisit");
  const [dateChoice, setDateChoice] = useState("today");
  const { changesByCode, markMunicipality, clearChanges } = useRowMarks(dateChoice);

  useShareButton(provinceCode);
  useLayoutEffect(() => navigation.setOptions({ title: provinceName }), [navigation, provinceName]);

  const municipalities = useMemo(() => {
    const isVisited = ({ code }) => visitedCodes.has(code);
    // A row that was just marked stays in the list, so the next one does not move under the finger.
    const isToVisit = ({ code }) => !visitedCodes.has(code) || code in changesByCode;
    return dataset.getProvinceMunicipalities(provinceCode).filter(tab === "visited" ? isVisited : isToVisit);
  }, [dataset, provinceCode, tab, visitedCodes, changesByCode]);

  const { visitedCount, totalCount } = progress;
  const tabOptions = [
    { value: "toVisit", label: t("stats.province.toVisitTab", { count: totalCount - visitedCount }) },
    { value: "visited", label: t("stats.province.visitedTab", { count: visitedCount }) },
  ];

  function selectTab(nextTab) {
    setTab(nextTab);
    clearChanges();
  }

  return (
    <OverviewList
      overview={
        <>
          <ProvinceMapCard
            progress={progress}
            width={overviewWidth}
            mapHeight={hasTwoPanes ? overviewWidth : Math.round(height * 0.3)}
          />
          {hasTwoPanes && <LatestVisitsCard provinceCode={provinceCode} />}
        </>
      }
      controls={
        <>
          <ListOptionSelector options={tabOptions} value={tab} onChange={selectTab} />
          {tab === "toVisit" && municipalities.length > 0 && (
            <MarkOptions dateChoice={dateChoice} onChange={setDateChoice} />
          )}
        </>
      }
      data={municipalities}
      keyExtractor={(municipality) => municipality.code}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === municipalities.length - 1}>
          <ProvinceMunicipalityRow
            municipality={item}
            markChange={changesByCode[item.code]}
            onMark={markMunicipality}
          />
        </CardListItem>
      )}
      ListEmptyComponent={
        <EmptyList
          tab={tab}
          provinceName={provinceName}
          onShare={() => navigation.navigate("Share", { provinceCode })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  markOptions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    marginVertical: -spacing.xs,
    paddingLeft: spacing.xs,
  },
  markHint: { flexGrow: 1, flexBasis: 120 },
});
