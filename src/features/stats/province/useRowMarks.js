import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useDispatch } from "react-redux";
import { useServices } from "../../../context/ServicesContext";
import { markVisit } from "../../../redux/visitActions";

/**
 * Marks municipalities from their rows. `changesByCode` holds the undoable change of each mark since `clearChanges`,
 * so that the list can keep those rows where they are. `dateChoice` is "today" or "none".
 */
export function useRowMarks(dateChoice) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const [changesByCode, setChangesByCode] = useState({});

  const markMunicipality = useCallback(
    ({ code, name }) => {
      const change = dispatch(markVisit({ municipalityCode: code, date: dateChoice === "none" ? null : undefined }));
      if (!change) return;
      setChangesByCode((changes) => ({ ...changes, [code]: change }));
      haptics.playMark();
      AccessibilityInfo.announceForAccessibility(t("stats.province.marked", { name }));
    },
    [dispatch, haptics, t, dateChoice],
  );

  return { changesByCode, markMunicipality, clearChanges: () => setChangesByCode({}) };
}
