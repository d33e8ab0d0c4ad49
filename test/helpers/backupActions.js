import { screen } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

const FRAME_DURATION_MS = 17;

export async function pressButton(user, name) {
  await user.press(await screen.findByRole("button", { name }));
}

/** Presses an export row of Settings, which must be in front, and returns the text of the shared file. */
export async function exportFromSettings({ user, services }, rowName = "Export JSON") {
  await pressButton(user, rowName);
  await advanceTime(FRAME_DURATION_MS);
  return services.files.readCacheFile(services.sharing.sharedFiles.pop().uri);
}

/** Presses an import row of Settings, which must be in front, and picks a file with content. */
export async function pickInSettings({ user, services }, content, rowName = "Import JSON") {
  services.files.setPickedFile({ name: "visits", content });
  await pressButton(user, rowName);
  await advanceTime(0);
}

/** Chooses Replace in the preview of a backup and confirms it. */
export async function confirmReplace(user) {
  await pressButton(user, "Replace");
  await pressButton(user, "Replace my visits");
  await pressButton(user, "Replace now");
}
