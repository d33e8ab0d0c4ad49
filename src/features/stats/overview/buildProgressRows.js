import { calculatePercentage } from "../../../visits/calculatePercentage";

function compareNames(first, second) {
  return first.province.nameOrder - second.province.nameOrder;
}

// Compares exact fractions, because rounded percentages tie.
function compareFractions(first, second) {
  return second.visitedCount / second.totalCount - first.visitedCount / first.totalCount || compareNames(first, second);
}

function sumCommunityProgress(community, provinceProgress) {
  const visitedCount = provinceProgress.reduce((sum, progress) => sum + progress.visitedCount, 0);
  const totalCount = provinceProgress.reduce((sum, progress) => sum + progress.totalCount, 0);
  const percentage = calculatePercentage(visitedCount, totalCount);
  return { community, visitedCount, totalCount, percentage, isComplete: visitedCount === totalCount };
}

function buildCardRows(progressRecords) {
  return progressRecords.map((progress, index) => ({
    type: progress.community ? "community" : "province",
    key: progress.community ? `community-${progress.community.code}` : progress.province.code,
    progress,
    isFirst: index === 0,
    isLast: index === progressRecords.length - 1,
  }));
}

/**
 * Returns the list rows for `order`: "percentage", "name" or "community". The community order gives one card per
 * community, headed by its total, and a last card for the territories that belong to none.
 */
export function buildProgressRows(provinceProgress, communities, order) {
  const sortedProgress = [...provinceProgress].sort(order === "percentage" ? compareFractions : compareNames);
  if (order !== "community") return buildCardRows(sortedProgress);

  const findMembers = (code) => sortedProgress.filter(({ province }) => province.communityCode === code);
  const communityRows = [...communities]
    .sort((first, second) => first.nameOrder - second.nameOrder)
    .flatMap((community) => {
      const members = findMembers(community.code);
      return buildCardRows([sumCommunityProgress(community, members), ...members]);
    });
  return [...communityRows, ...buildCardRows(findMembers(null))];
}
