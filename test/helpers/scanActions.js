import { screen } from "@testing-library/react-native";
import { advanceTime, renderApp } from "./renderApp";

export const SCAN_ROUTES = [{ name: "PhotoScan" }];
export const SCAN_DURATION_MS = 300;

/** Presses a button of the Photo scan screen and lets the scan run. */
export async function pressScanButton(user, name = "Scan my photos") {
  await user.press(screen.getByRole("button", { name }));
  await advanceTime(SCAN_DURATION_MS);
}

/** Launches the app with `visits` and scans a library of assets. Other options go to the photo library's stand-in. */
export async function renderScannedApp(assets, { visits = [], ...libraryOptions } = {}) {
  const standIns = { photoLibrary: { assets, ...libraryOptions } };
  const app = await renderApp({ routes: SCAN_ROUTES, storedState: { visits }, standIns });
  await pressScanButton(app.user);
  return app;
}

/** Closes app, launches it again on the same device and scans. */
export async function relaunchAndScan({ services, unmount }) {
  await unmount();
  const app = await renderApp({ services, routes: SCAN_ROUTES });
  await pressScanButton(app.user);
  return app;
}

export function getCandidate(name) {
  return screen.getByRole("checkbox", { name });
}
