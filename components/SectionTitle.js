import { AppText } from "./AppText";

/** The upper-case overline that heads a card or a group of rows. */
export function SectionTitle(textProps) {
  return <AppText role="heading" variant="overline" color="textMuted" {...textProps} />;
}
