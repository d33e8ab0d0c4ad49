import { screen } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

const DIALOG_ANIMATION_MS = 500;

/** Completes "Delete all data" from the Settings screen, which must be in front. */
export async function deleteAllDataInSettings(user) {
  await user.press(screen.getByRole("button", { name: "Delete all data" }));
  await user.type(await screen.findByLabelText("Type DELETE to confirm"), "DELETE");
  await user.press(screen.getByRole("button", { name: "Delete" }));
  await screen.findByText("All data deleted");
  await advanceTime(DIALOG_ANIMATION_MS);
}
