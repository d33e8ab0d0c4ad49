import { getDotStyle } from "../../../../components/maps/getDotStyle";
import { useAppTheme } from "../../../../components/theme";
import { useServices } from "../../../context/ServicesContext";
import { getDots } from "../../../geo/frame/getDots";
import { applyOpacity } from "./applyOpacity";

const POSITION_RADIUS = 7.5;
const ACCURACY_FILL_OPACITY = 0.2;

/** The units that are too small to see or press at `pointsPerDegree`. */
export function DotLayer({ pointsPerDegree, selectedCode, visitedCodesByProvince }) {
  const { BaseMap, dataset } = useServices();
  const { colors } = useAppTheme();
  return getDots(dataset, { pointsPerDegree, selectedCode }).map((dot) => {
    const { fill, stroke, strokeWidth } = getDotStyle(dot, { dataset, visitedCodesByProvince, selectedCode, colors });
    return (
      <BaseMap.Dot
        key={`${dot.code} ${dot.radius}`}
        testID={`overlay-dot-${dot.code}`}
        coordinate={dot.coordinate}
        radius={dot.radius}
        fillColor={fill}
        strokeColor={stroke}
        strokeWidth={strokeWidth}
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
