import { fireEvent } from "@testing-library/react-native";

export function fireImageLoad(image) {
  fireEvent(image, "load", { nativeEvent: { source: { width: 800, height: 600 } } });
}

export function fireImageError(image) {
  fireEvent(image, "error", { nativeEvent: { error: "The image could not be decoded" } });
}
