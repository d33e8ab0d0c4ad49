import { createI18n } from "../i18n/createI18n";
import { getFormatters } from "../i18n/getFormatters";
import { selectLanguage } from "../i18n/selectLanguage";
import { selectProgress } from "./progressSelectors";

/**
 * Sends the widget a snapshot at launch, which follows every change of language, and whenever the visited count
 * changes. Returns a function that stops it.
 */
export function startWidgetUpdates(store, { widget, dataset, locale }) {
  const language = selectLanguage(locale.getLanguageTags());
  const { t } = createI18n(language);
  const { formatInteger, formatPercentage } = getFormatters(language);
  let sentCount = null;

  function buildSnapshot({ visitedCount, totalCount, percentage }) {
    const percentageText = formatPercentage(percentage);
    return {
      fraction: visitedCount / totalCount,
      countText: formatInteger(visitedCount),
      percentageText,
      totalText: t("widget.total", { totalCount }),
      summaryText: t("widget.summary", { visitedCount, totalCount, percentageText }),
    };
  }

  function updateWidget() {
    const progress = selectProgress(store.getState(), dataset);
    if (progress.visitedCount === sentCount) {
      return;
    }
    sentCount = progress.visitedCount;
    widget.updateSnapshot(buildSnapshot(progress)).catch(() => {
      // The next store update sends the snapshot again.
      sentCount = null;
    });
  }

  updateWidget();
  return store.subscribe(updateWidget);
}
