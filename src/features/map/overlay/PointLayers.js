import { useAppTheme } from "../../../../components/theme";
import { useServices } from "../../../context/ServicesContext";
import { getDots } from "../../../geo/frame/getDots";
import { applyOpacity } from "./applyOpacity";

const POSITION_RADIUS = 7.5;
const ACCURACY_FILL_OPACITY = 0.2;

/** The units that are too small to see or press at `pointsPerDegree`. `isVisited` takes `{ code, provinceCode }`. */
export function DotLayer({ pointsPerDegree, selectedCode, isVisited }) {
  const { BaseMap, dataset } = useServices();
  const { colors } = useAppTheme();
  return getDots(dataset, { pointsPerDegree, selectedCode }).map((dot) => {
    const isSelected = dot.code === selectedCode;
    return (
      <BaseMap.Dot
        key={`${dot.code} ${isSelected}`}
        testID={`overlay-dot-${dot.code}`}
        coordinate={dot.coordinate}
        radius={dot.radius}
        fillColor={isVisited(dot) ? dataset.getProvince(dot.provinceCode).colorHex : colors.landFill}
        strokeColor={isSelected ? colors.primary : colors.borderStroke}
        strokeWidth={isSelected ? 3 : 0.6}
      />
    );
  });
}

/** The user's `position`, inside a circle of its accuracy in metres. */
export function PositionLayer({ position: { latitude, longitude, accuracy } }) {
  const { BaseMap } = useServices();
  const { colors } = useAppTheme();
  const coordinate = { latitude, longitude };
  return (
    <>
      {accuracy > 0 && (
        <BaseMap.Circle
          center={coordinate}
          radius={accuracy}
          fillColor={applyOpacity(colors.primary, ACCURACY_FILL_OPACITY)}
          strokeColor="transparent"
        />
      )}
      <BaseMap.Dot
        testID="overlay-position"
        coordinate={coordinate}
        radius={POSITION_RADIUS}
        fillColor={colors.primaryFill}
        strokeColor={colors.onFill}
        strokeWidth={3}
      />
    </>
  );
}
