import { useMemo, useState } from "react";

const NO_SELECTION = { selectedCode: null, focusRequest: null, userPosition: null, hereRequestId: null };

/**
 * Holds what the panel shows: "I am here" while `hereRequestId` is set, otherwise the card of `selectedCode`.
 * `focusRequest` is a new { code } object each time the camera has to move. The returned actions are stable.
 */
export function useMapSelection() {
  const [selection, setSelection] = useState(NO_SELECTION);

  const actions = useMemo(
    () => ({
      closePanel: () => setSelection(NO_SELECTION),
      selectMunicipality: (code) => setSelection({ ...NO_SELECTION, selectedCode: code }),
      focusMunicipality: (code) => setSelection({ ...NO_SELECTION, selectedCode: code, focusRequest: { code } }),
      startLocating: () =>
        setSelection((current) => ({ ...NO_SELECTION, hereRequestId: (current.hereRequestId ?? 0) + 1 })),
      focusHereResult: (code) =>
        setSelection((current) => ({ ...current, selectedCode: code, focusRequest: { code } })),
      clearFocusRequest: () => setSelection((current) => ({ ...current, focusRequest: null })),
      setUserPosition: (userPosition) => setSelection((current) => ({ ...current, userPosition })),
    }),
    [],
  );

  return [selection, actions];
}
