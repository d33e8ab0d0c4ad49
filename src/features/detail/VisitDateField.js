import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { radius, spacing, useAppTheme } from "../../../components/theme";
import { useServices } from "../../context/ServicesContext";
import { useFormatters } from "../../i18n/useFormatters";
import { setVisitDate } from "../../redux/visitActions";
import { formatCalendarDate, parseVisitDate } from "../../visits/visitDate";
import { useUndoableDispatch } from "./useUndoableDispatch";

function DateEditor({ visit: { municipalityCode, date }, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useAppTheme();
  const { formatVisitDate } = useFormatters();
  const { DatePicker, clock } = useServices();
  const dispatch = useDispatch();
  const dispatchWithUndo = useUndoableDispatch();

  // Read once: the native picker reapplies a changed value or maximumDate, which can reset the month on display.
  const [now] = useState(() => clock.getNow());
  const pickerValue = date ? parseVisitDate(date) : now;
  const pickerDate = formatCalendarDate(pickerValue);

  function saveDate(localDate) {
    dispatch(setVisitDate({ municipalityCode, date: formatCalendarDate(localDate) }));
  }

  // The picker emits no event for its preselected day, so an unknown or partial date needs a button to accept it.
  function acceptPickerDate() {
    if (pickerDate !== date) {
      saveDate(pickerValue);
    }
    onClose();
  }

  function clearDate() {
    dispatchWithUndo(setVisitDate({ municipalityCode, date: null }), t("detail.date.cleared"));
    onClose();
  }

  return (
    <View style={styles.editor}>
      <DatePicker
        value={pickerValue}
        maximumDate={now}
        locale={i18n.language}
        accentColor={colors.primary}
        isDark={dark}
        onChange={saveDate}
      />
      <View style={styles.actions}>
        {date !== null && <AppButton isCompact variant="text" label={t("detail.date.clear")} onPress={clearDate} />}
        <AppButton
          isCompact
          variant="secondary"
          label={pickerDate === date ? t("common.done") : t("detail.date.use", { date: formatVisitDate(pickerDate) })}
          onPress={acceptPickerDate}
          style={styles.acceptButton}
        />
      </View>
    </View>
  );
}

export function VisitDateField({ visit }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatVisitDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const formattedDate = formatVisitDate(visit.date);

  function toggleEditor() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Pressable
        role="button"
        accessibilityLabel={t("detail.date.labelWithValue", { date: formattedDate })}
        aria-expanded={isExpanded}
        onPress={toggleEditor}
        style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.fill }]}
      >
        <View style={styles.label}>
          <AppIcon name="calendar-blank-outline" />
          <AppText variant="label" style={styles.labelText}>
            {t("detail.date.label")}
          </AppText>
        </View>
        <View style={[styles.value, { backgroundColor: visit.date ? colors.primarySoft : colors.fill }]}>
          <AppText isTabular weight="700" color={visit.date ? "primary" : "textSecondary"}>
            {formattedDate}
          </AppText>
        </View>
      </Pressable>
      {isExpanded && <DateEditor visit={visit} onClose={() => setIsExpanded(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  labelText: { flexShrink: 1 },
  value: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radius.pill },
  editor: { alignItems: "center", paddingBottom: spacing.md },
  actions: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  acceptButton: { maxWidth: "100%", marginLeft: "auto", paddingHorizontal: spacing.lg },
});
