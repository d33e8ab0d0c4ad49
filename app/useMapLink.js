import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../src/context/ServicesContext";

const MAP_URL = "lindes://map";

/** Returns to the Map when the widget's link opens the running app. A cold launch already starts on the Map. */
export function useMapLink(navigationRef) {
  const { links } = useServices();
  useEffect(
    () =>
      links.subscribe((url) => {
        if (url === MAP_URL) {
          navigationRef.dispatch(StackActions.popTo("Map"));
        }
      }),
    [links, navigationRef],
  );
}
