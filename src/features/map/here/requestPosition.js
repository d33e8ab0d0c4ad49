// Core Location gives up on its requested accuracy after about 10 s and returns a coarser fix, so this is longer.
export const POSITION_TIMEOUT_MS = 15_000;

async function getPositionWithTimeout(location) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  try {
    return await Promise.race([location.getPosition(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Resolves with { status: "located", position, isPrecise }, or with only a status: "servicesOff", "denied", "timeout"
 * or "failed". The time that the permission prompt stays open does not count toward the timeout.
 */
export async function requestPosition(location) {
  try {
    // This comes first because iOS also reports the permission as denied while Location Services are off.
    if (!(await location.hasServicesEnabled())) return { status: "servicesOff" };
    const { isGranted, isPrecise } = await location.requestPermission();
    if (!isGranted) return { status: "denied" };
    const position = await getPositionWithTimeout(location);
    return position ? { status: "located", position, isPrecise } : { status: "timeout" };
  } catch {
    return { status: "failed" };
  }
}
