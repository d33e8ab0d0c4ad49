import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { waitForCamera } from "./mapGestures";

/** Changes the window to `size`, as a rotation or Split View does, and lets the map settle. */
export async function resizeWindow(size) {
  await act(async () => Dimensions.set({ window: { ...Dimensions.get("window"), ...size } }));
  await waitForCamera();
}
