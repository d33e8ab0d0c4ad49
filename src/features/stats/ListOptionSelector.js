import { useWindowDimensions } from "react-native";
import { ChipSelector } from "../../../components/ChipSelector";
import { SegmentedControl } from "../../../components/SegmentedControl";

const MIN_SEGMENTED_WIDTH = 320;

/** A SegmentedControl that becomes chips when large text would break the labels of its segments. */
export function ListOptionSelector({ options, value, onChange }) {
  const { width, fontScale } = useWindowDimensions();
  if (width < MIN_SEGMENTED_WIDTH * fontScale) {
    return <ChipSelector isWrapped options={options} value={value} onChange={onChange} />;
  }
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
