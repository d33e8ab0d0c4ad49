import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { CardListItem } from "../../../components/CardListItem";
import { ChipSelector } from "../../../components/ChipSelector";
import { MessageState } from "../../../components/MessageState";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { SectionTitle } from "../../../components/SectionTitle";
import { spacing } from "../../../components/theme";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { useFormatters } from "../../i18n/useFormatters";
import { OverviewList } from "./OverviewList";
import { ScanPhotosButton } from "./ScanPhotosButton";
import { buildTimelineRows, UNKNOWN_PERIOD } from "./timeline/timelinePeriods";
import { selectTimelinePeriods } from "./timeline/timelineSelectors";
import { VisitRow } from "./timeline/VisitRow";
import { YearMapCard } from "./timeline/YearMapCard";
import { useOverviewLayout } from "./useOverviewLayout";

function usePeriodFormatter() {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return function formatPeriod(period) {
    if (period === UNKNOWN_PERIOD) return t("common.unknownDate");
    return period.includes("-") ? formatMonth(period) : period;
  };
}

function PeriodHeading({ period, visitCount }) {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormatter();
  return (
    <View style={styles.heading}>
      <SectionTitle color="textSecondary">{formatPeriod(period)}</SectionTitle>
      <AppText variant="caption" color="textMuted" isTabular>
        {t("stats.timeline.visitCount", { count: visitCount })}
      </AppText>
    </View>
  );
}

function renderRow({ item: row }) {
  if (row.type === "heading") return <PeriodHeading period={row.period} visitCount={row.visitCount} />;
  return (
    <View style={row.isLast && styles.lastRow}>
      <CardListItem isFirst={row.isFirst} isLast={row.isLast}>
        <VisitRow visit={row.visit} />
      </CardListItem>
    </View>
  );
}

export function TimelineScreen() {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormatter();
  const { hasTwoPanes, overviewWidth } = useOverviewLayout();
  const listRef = useRef(null);
  const allPeriods = useDatasetSelector(selectTimelinePeriods);
  const [chosenYear, setChosenYear] = useState(null);

  const years = [...new Set(allPeriods.map((period) => period.year))];
  const yearOptions = [
    { value: null, label: t("stats.timeline.allYears") },
    ...years.map((value) => ({ value, label: formatPeriod(value) })),
  ];
  // An edit in Detail can remove the last visit of the chosen year.
  const { value: year, label: yearLabel } = yearOptions.find(({ value }) => value === chosenYear) ?? yearOptions[0];
  const periods = useMemo(
    () => (year === null ? allPeriods : allPeriods.filter((period) => period.year === year)),
    [allPeriods, year],
  );
  const rows = useMemo(() => buildTimelineRows(periods), [periods]);

  function chooseYear(nextYear) {
    setChosenYear(nextYear);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  if (allPeriods.length === 0) {
    return (
      <ScreenScrollView isCentered>
        <MessageState
          icon="timeline-text-outline"
          title={t("stats.empty.title")}
          message={t("stats.empty.timelineMessage")}
        >
          <ScanPhotosButton />
        </MessageState>
      </ScreenScrollView>
    );
  }
  return (
    <OverviewList
      ref={listRef}
      overview={
        <>
          {hasTwoPanes && <YearMapCard title={yearLabel} periods={periods} width={overviewWidth} />}
          {years.length > 1 && (
            <ChipSelector options={yearOptions} value={year} onChange={chooseYear} isWrapped={hasTwoPanes} />
          )}
        </>
      }
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  lastRow: { paddingBottom: spacing.xl },
});
