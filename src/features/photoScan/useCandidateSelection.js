import { useCallback, useState } from "react";

/** Holds the user's choices by municipality code, so they outlast a rescan. */
export function useCandidateSelection() {
  const [choicesByCode, setChoicesByCode] = useState(() => new Map());

  const selectCandidates = useCallback((candidates, isSelected) => {
    const choices = candidates.map(({ municipalityCode }) => [municipalityCode, isSelected]);
    setChoicesByCode((previousChoices) => new Map([...previousChoices, ...choices]));
  }, []);

  function isSelected({ municipalityCode, isSelectedByDefault }) {
    return choicesByCode.get(municipalityCode) ?? isSelectedByDefault;
  }

  return { isSelected, selectCandidates };
}
