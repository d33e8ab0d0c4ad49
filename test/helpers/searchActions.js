import { screen } from "@testing-library/react-native";
import { waitForCamera } from "./mapGestures";

export function openSearch(user) {
  return user.press(screen.getByRole("button", { name: "Search" }));
}

/** Opens Search from the map and enters query in one edit. */
export async function enterQuery(user, query) {
  await openSearch(user);
  await user.paste(screen.getByLabelText("Search places"), query);
}

export function listPlaceRows() {
  return screen.queryAllByHintText("Shows it on the map");
}

/** Searches for query, chooses the first result and waits until the map has moved there. */
export async function showPlaceOnMap(user, query) {
  await enterQuery(user, query);
  await user.press(listPlaceRows()[0]);
  await waitForCamera();
}
