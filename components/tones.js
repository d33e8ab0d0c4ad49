/** Theme colour keys for each tone of a Badge, Notice or MessageState. */
export const TONE_COLORS = {
  neutral: { background: "fill", foreground: "textSecondary" },
  primary: { background: "primarySoft", foreground: "primary" },
  success: { background: "successSoft", foreground: "success" },
  warning: { background: "warningSoft", foreground: "warning" },
  danger: { background: "dangerSoft", foreground: "danger" },
};
