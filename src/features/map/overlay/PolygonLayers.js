import { memo } from "react";
import { useAppTheme } from "../../../../components/theme";
import { useDataset, useServices } from "../../../context/ServicesContext";
import { getTopology } from "../../../geo/getTopology";
import { applyOpacity } from "./applyOpacity";
import { buildShapes } from "./buildShapes";

const VISITED_FILL_OPACITY = 0.4;
const SELECTED_FILL_OPACITY = 0.15;
const OUTLINE_OPACITY = 0.4;

// A change of style removes and adds the native overlay again, so no width depends on the zoom.
const OUTLINE_WIDTH = 0.6;
const VISITED_OUTLINE_WIDTH = 0.8;
const SELECTION_WIDTH = 3;
const SELECTION_HALO_WIDTH = 6;

const ShapePolygon = memo(function ShapePolygon({ shape, ...polygonProps }) {
  const { BaseMap } = useServices();
  return <BaseMap.Polygon coordinates={shape.coordinates} holes={shape.holes} {...polygonProps} />;
});

function ShapeGroup({ shapes, ...polygonProps }) {
  return shapes.map((shape) => <ShapePolygon key={shape.id} shape={shape} {...polygonProps} />);
}

export const OutlineLayer = memo(function OutlineLayer({ shapes }) {
  const { colors } = useAppTheme();
  const strokeColor = applyOpacity(colors.borderStroke, OUTLINE_OPACITY);
  return <ShapeGroup testID="overlay-outline" shapes={shapes} strokeColor={strokeColor} strokeWidth={OUTLINE_WIDTH} />;
});

export const VisitedLayer = memo(function VisitedLayer({ fills }) {
  const dataset = useDataset();
  return fills.map(({ provinceCode, shapes }) => {
    const { colorHex } = dataset.getProvince(provinceCode);
    return (
      <ShapeGroup
        key={provinceCode}
        testID="overlay-fill"
        shapes={shapes}
        fillColor={applyOpacity(colorHex, VISITED_FILL_OPACITY)}
        strokeColor={colorHex}
        strokeWidth={VISITED_OUTLINE_WIDTH}
      />
    );
  });
});

export function SelectionLayer({ code, isVisited, viewport }) {
  const { colors } = useAppTheme();
  const topology = getTopology(useDataset());
  const shapes = buildShapes(topology, topology.getMunicipalityPolygons(code), viewport);
  return (
    <>
      <ShapeGroup
        shapes={shapes}
        fillColor={isVisited ? undefined : applyOpacity(colors.primary, SELECTED_FILL_OPACITY)}
        strokeColor={colors.landFill}
        strokeWidth={SELECTION_HALO_WIDTH}
      />
      <ShapeGroup
        testID="overlay-selection"
        shapes={shapes}
        strokeColor={colors.primary}
        strokeWidth={SELECTION_WIDTH}
      />
    </>
  );
}
