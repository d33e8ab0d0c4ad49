import { useEffect, useEffectEvent, useRef, useState } from "react";
import { convertCameraToRegion, convertRegionToCamera } from "../geo/regions";

const MOVE_DURATION_MS = 400;
const MOVE_TIMEOUT_MS = 2 * MOVE_DURATION_MS;

/** Connects the camera of a whole view of `size` to a MapView whose layout margins are `insets`. */
export function useMapKitCamera(mapRef, { initialCamera, size, insets, onCameraChange }) {
  const [initialRegion] = useState(() => getMapKitRegion(initialCamera, size, insets));
  const isReadyRef = useRef(false);
  // The move in progress, or else the settled camera.
  const targetRef = useRef({ camera: initialCamera, isAnimated: false });
  const moveCountRef = useRef(0);
  const timeoutIdRef = useRef(null);

  async function reportCamera() {
    const moveCount = moveCountRef.current;
    // The native module rejects once the view has been removed.
    const camera = await readCamera(mapRef.current, size).catch(() => null);
    const isStale = moveCountRef.current !== moveCount;
    if (!camera || isStale) return;
    targetRef.current = { camera, isAnimated: false };
    onCameraChange(camera);
  }

  function moveCamera(camera, { isAnimated }) {
    targetRef.current = { camera, isAnimated };
    moveCountRef.current += 1;
    // The native view applies initialRegion when it becomes ready, which would undo an earlier move.
    if (!isReadyRef.current) return;

    mapRef.current.animateToRegion(getMapKitRegion(camera, size, insets), isAnimated ? MOVE_DURATION_MS : 0);
    // react-native-maps drops onRegionChangeComplete if MapKit carries out an animated move without animation.
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(reportCamera, MOVE_TIMEOUT_MS);
  }

  function handleMapReady() {
    isReadyRef.current = true;
    moveCamera(targetRef.current.camera, { isAnimated: false });
  }

  // The region of a camera depends on the size and the margins, so it is sent again when they change.
  const restoreTarget = useEffectEvent(() => {
    const { camera, isAnimated } = targetRef.current;
    moveCamera(camera, { isAnimated });
  });
  useEffect(() => restoreTarget(), [size.width, size.height, insets.top, insets.right, insets.bottom, insets.left]);

  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  return { initialRegion, moveCamera, reportCamera, handleMapReady };
}

/** Resolves with the camera that `map` shows, or with null if it has no width or spans the antimeridian. */
async function readCamera(map, size) {
  const [leftEdge, center] = await Promise.all(
    [0, size.width / 2].map((x) => map.coordinateForPoint({ x, y: size.height / 2 })),
  );
  const longitudeDelta = 2 * (center.longitude - leftEdge.longitude);
  return longitudeDelta > 0 ? convertRegionToCamera({ ...center, longitudeDelta }, size) : null;
}

/** A MapKit region covers only the area inside the layout margins. */
function getMapKitRegion({ x, y, scale }, size, { top, right, bottom, left }) {
  const innerSize = { width: size.width - left - right, height: size.height - top - bottom };
  const innerCamera = { x: x + (left - right) / 2 / scale, y: y + (top - bottom) / 2 / scale, scale };
  return convertCameraToRegion(innerCamera, innerSize);
}
