import { createSelector } from "@reduxjs/toolkit";
import { selectVisits } from "../../../redux/progressSelectors";
import { groupVisitsByPeriod } from "./timelinePeriods";

/** `(state, dataset)`: the visits grouped by month, newest first. */
export const selectTimelinePeriods = createSelector([selectVisits], groupVisitsByPeriod);
