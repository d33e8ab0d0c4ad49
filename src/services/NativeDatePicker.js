import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";

/** The system's inline calendar. value, maximumDate and the argument of onChange are Dates in the device's time zone. */
export function NativeDatePicker({ value, maximumDate, locale, accentColor, isDark, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      maximumDate={maximumDate}
      locale={locale}
      accentColor={accentColor}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={(event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  // The native view takes its intrinsic width, which can exceed a Split View column.
  picker: { maxWidth: "100%" },
});
