import DateTimePicker from "@react-native-community/datetimepicker";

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
    />
  );
}
