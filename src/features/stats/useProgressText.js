import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/useFormatters";

/** Returns the formatted parts of a progress record, and one sentence for VoiceOver. */
export function useProgressText({ visitedCount, totalCount, percentage, isComplete }) {
  const { t } = useTranslation();
  const { formatInteger, formatPercentage } = useFormatters();
  const percentageText = formatPercentage(percentage);
  const countLabel = t("stats.progressLabel", { visitedCount, totalCount, percentage: percentageText });
  return {
    visitedText: formatInteger(visitedCount),
    totalText: formatInteger(totalCount),
    percentageText,
    progressLabel: isComplete ? `${countLabel}, ${t("stats.complete")}` : countLabel,
  };
}
