import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { Notice } from "../../../../components/Notice";
import { SectionTitle } from "../../../../components/SectionTitle";
import { radius, spacing, useAppTheme } from "../../../../components/theme";
import { useFormatters } from "../../../i18n/useFormatters";
import { selectCachedSummary } from "../../../redux/wikiCacheSlice";
import { useRefreshSummaryQuery } from "../../../redux/wikipediaApi";
import { formatCalendarDate } from "../../../visits/visitDate";
import { ArticleSummary } from "./ArticleSummary";

const SKELETON_LINE_WIDTHS = ["100%", "94%", "98%", "60%"];

function SummarySkeleton() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View accessible role="progressbar" accessibilityLabel={t("detail.wikipedia.loading")} style={styles.skeleton}>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.skeletonLine, { width, backgroundColor: colors.fill }]} />
      ))}
    </View>
  );
}

function OfflineNotice({ fetchedAt, onRetry }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const message = fetchedAt
    ? t("detail.wikipedia.cachedHint", { date: formatVisitDate(formatCalendarDate(new Date(fetchedAt))) })
    : t("detail.wikipedia.offlineHint");
  return (
    <Notice
      icon="cloud-off-outline"
      tone="neutral"
      title={t("detail.wikipedia.offline")}
      message={message}
      actionLabel={t("common.retry")}
      onAction={onRetry}
    />
  );
}

export function WikipediaSection({ municipality: { code: municipalityCode, name, wikiTitle } }) {
  const { t } = useTranslation();
  const summary = useSelector((state) => selectCachedSummary(state, municipalityCode));
  const { data, isError, refetch } = useRefreshSummaryQuery({ municipalityCode, wikiTitle }, { skip: !wikiTitle });
  const hasNoArticle = !wikiTitle || data?.hasArticle === false;

  return (
    <Card style={styles.card}>
      <SectionTitle>{t("detail.wikipedia.title")}</SectionTitle>
      {isError && <OfflineNotice fetchedAt={summary?.fetchedAt} onRetry={refetch} />}
      {summary && <ArticleSummary name={name} summary={summary} />}
      {!summary && hasNoArticle && <AppText color="textSecondary">{t("detail.wikipedia.noArticle")}</AppText>}
      {!summary && !hasNoArticle && !isError && <SummarySkeleton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  skeleton: { gap: spacing.sm },
  skeletonLine: { height: 12, borderRadius: radius.pill },
});
