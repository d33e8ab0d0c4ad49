import { screen } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

const DIALOG_ANIMATION_MS = 500;

/** Presses Unmark on the Detail screen, which must be in front, and confirms. */
export async function unmarkInDetail(user) {
  await user.press(screen.getByRole("button", { name: "Unmark" }));
  await screen.findByRole("heading", { name: /^Unmark .+\?$/ });
  await user.press(screen.getByRole("button", { name: "Unmark" }));
  await advanceTime(DIALOG_ANIMATION_MS);
}
