import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconAction } from "../../components/IconAction";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from "../../components/theme";

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

function DayButton({ day, locale, isSelected, disabled, onPress }) {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      accessibilityLabel={format(day, "d MMMM yyyy", { locale })}
      aria-selected={isSelected}
      disabled={disabled}
      // UIDatePicker emits no event for the day that is already selected.
      onPress={isSelected ? undefined : onPress}
      style={[styles.day, isSelected && { backgroundColor: colors.primaryFill }, disabled && styles.disabled]}
    >
      <AppText variant="label" weight={isSelected ? "700" : "400"} color={isSelected ? "onFill" : "text"}>
        {day.getDate()}
      </AppText>
    </Pressable>
  );
}

/** A month calendar with the props of NativeDatePicker. */
export function FakeDatePicker({ value, maximumDate, locale: languageTag, onChange }) {
  const [month, setMonth] = useState(startOfMonth(value));
  const locale = languageTag.startsWith("es") ? es : enGB;
  const weeks = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { locale }).map((weekStart) =>
    WEEKDAY_OFFSETS.map((offset) => addDays(weekStart, offset)),
  );

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <AppText variant="headline" style={styles.title}>
          {format(month, "MMMM yyyy", { locale })}
        </AppText>
        <IconAction icon="chevron-left" label="Previous month" onPress={() => setMonth(addMonths(month, -1))} />
        <IconAction
          icon="chevron-right"
          label="Next month"
          disabled={addMonths(month, 1) > maximumDate}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.row}>
        {weeks[0].map((day) => (
          <View key={day.getDay()} style={styles.cell}>
            <AppText variant="overline" color="textMuted">
              {format(day, "EEEEE", { locale })}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0].getTime()} style={styles.row}>
          {days.map((day) => (
            <View key={day.getDay()} style={styles.cell}>
              {day.getMonth() === month.getMonth() && (
                <DayButton
                  day={day}
                  locale={locale}
                  isSelected={isSameDay(day, value)}
                  disabled={day > maximumDate}
                  onPress={() => onChange(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { width: "100%", maxWidth: 320 },
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingLeft: spacing.sm },
  cell: { flex: 1, alignItems: "center" },
  day: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
