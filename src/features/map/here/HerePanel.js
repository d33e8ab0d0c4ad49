import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../components/theme";
import { HereMessage } from "./HereMessage";
import { HereResult } from "./HereResult";
import { usePositionRequest } from "./usePositionRequest";

/** Locates the user on mount. The position stays in component state and is never stored. */
export function HerePanel({ onPositionChange, onFocusMunicipality, onMark, onOpenDetail }) {
  const { status, position = null, isPrecise, retry } = usePositionRequest();

  useEffect(() => {
    onPositionChange(position);
  }, [onPositionChange, position]);

  return (
    <View testID="here-panel" style={styles.panel}>
      {position ? (
        <HereResult
          position={position}
          isPrecise={isPrecise}
          onFocusMunicipality={onFocusMunicipality}
          onMark={onMark}
          onOpenDetail={onOpenDetail}
        />
      ) : (
        <HereMessage status={status} onRetry={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
});
