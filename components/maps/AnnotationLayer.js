import { memo } from "react";
import { getDots } from "../../src/geo/frame/getDots";
import { FrameSvg } from "./FrameSvg";
import { InsetFrame } from "./InsetFrame";
import { MapDots } from "./MapDots";
import { MapLabels } from "./MapLabels";
import { PositionMarker } from "./PositionMarker";
import { SelectionOutline } from "./SelectionOutline";

/** Everything over the borders: the inset's frame, the selection, names, dots and the user's position. */
export const AnnotationLayer = memo(function AnnotationLayer({
  dataset,
  frame,
  visitedCodesByProvince,
  selectedCode,
  userPosition,
  insetLabel,
  colors,
}) {
  const dots = getDots(dataset, { pointsPerDegree: frame.camera.scale, selectedCode });
  const hasOutline = selectedCode !== null && !dots.some((dot) => dot.code === selectedCode);
  const sharedProps = { dataset, frame, colors };
  return (
    <FrameSvg frame={frame}>
      <InsetFrame {...sharedProps} label={insetLabel} />
      {hasOutline && (
        <SelectionOutline
          {...sharedProps}
          code={selectedCode}
          isVisited={visitedCodesByProvince[dataset.getProvinceCode(selectedCode)]?.includes(selectedCode)}
        />
      )}
      <MapLabels {...sharedProps} />
      <MapDots
        {...sharedProps}
        dots={dots}
        visitedCodesByProvince={visitedCodesByProvince}
        selectedCode={selectedCode}
      />
      {userPosition && <PositionMarker {...sharedProps} position={userPosition} />}
    </FrameSvg>
  );
});
