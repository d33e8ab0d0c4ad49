import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { buildSilhouettePath } from "../../src/geo/buildSilhouettePath";
import { getTopology } from "../../src/geo/getTopology";
import { useAppTheme } from "../theme";

const OUTLINE_WIDTH = 1.25;

// Closes hairline gaps in a filled shape and keeps thin peninsulas visible.
const FILLED_OUTLINE_WIDTH = 0.5;

/** The decorative shape of a municipality, or of a province when municipalityCode is omitted. */
export const Silhouette = memo(function Silhouette({ dataset, municipalityCode, provinceCode, size, isVisited }) {
  const { colors } = useAppTheme();
  const { colorHex } = dataset.getProvince(municipalityCode ? dataset.getProvinceCode(municipalityCode) : provinceCode);

  const path = useMemo(() => {
    const topology = getTopology(dataset);
    const polygons = municipalityCode
      ? topology.getMunicipalityPolygons(municipalityCode)
      : topology.getProvincePolygons(provinceCode);
    return buildSilhouettePath(topology, polygons, size - 2 * OUTLINE_WIDTH);
  }, [dataset, municipalityCode, provinceCode, size]);

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Path
          d={path}
          fill={isVisited ? colorHex : colors.fill}
          stroke={isVisited ? colorHex : colors.textMuted}
          strokeOpacity={isVisited ? 1 : 0.75}
          strokeWidth={isVisited ? FILLED_OUTLINE_WIDTH : OUTLINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
});
