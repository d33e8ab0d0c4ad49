import { useSelector } from "react-redux";
import { useDataset } from "./ServicesContext";

/** `useSelector` for a selector that takes `(state, dataset)`. */
export function useDatasetSelector(selector) {
  const dataset = useDataset();
  return useSelector((state) => selector(state, dataset));
}
