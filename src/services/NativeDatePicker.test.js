import { fireEvent, render, screen } from "@testing-library/react-native";
import { NativeDatePicker } from "./NativeDatePicker";

const VALUE = new Date(2024, 2, 1);
const MAXIMUM_DATE = new Date(2026, 9, 12, 10);

function renderPicker(onChange) {
  render(<NativeDatePicker isDark value={VALUE} maximumDate={MAXIMUM_DATE} locale="es" onChange={onChange} />);
}

test("configures an inline calendar that ends at maximumDate", () => {
  renderPicker();

  expect(screen.root.props).toMatchObject({
    mode: "date",
    displayIOS: "inline",
    date: VALUE.getTime(),
    maximumDate: MAXIMUM_DATE.getTime(),
    themeVariant: "dark",
  });
});

test("passes the selected day to onChange as a Date", () => {
  const onChange = jest.fn();
  const selectedDate = new Date(2024, 2, 9);
  renderPicker(onChange);

  fireEvent(screen.root, "change", { nativeEvent: { timestamp: selectedDate.getTime(), utcOffset: 0 } });

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});
