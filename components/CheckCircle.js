import { AppIcon } from "./AppIcon";

/** The visual part of a checkbox. The row that contains it has the role and the checked state. */
export function CheckCircle({ isChecked }) {
  return (
    <AppIcon
      scalesWithText
      name={isChecked ? "check-circle" : "checkbox-blank-circle-outline"}
      color={isChecked ? "primary" : "textMuted"}
      size={26}
    />
  );
}
