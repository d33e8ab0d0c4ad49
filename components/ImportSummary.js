import { useTranslation } from "react-i18next";
import { AppButton } from "./AppButton";
import { CenteredLayout } from "./CenteredLayout";
import { ScreenHeading } from "./ScreenHeading";

/** The outcome of a photo scan or a file import. `children` go below the message. */
export function ImportSummary({ title, message, actionLabel, onAction, onUndo, children }) {
  const { t } = useTranslation();
  // Undo is not in the position of the button that applied the import, where a double tap would hit it.
  const actions = (
    <>
      <AppButton isCompact variant="text" label={t("common.undo")} onPress={onUndo} />
      <AppButton label={actionLabel} onPress={onAction} />
    </>
  );
  return (
    <CenteredLayout actions={actions}>
      <ScreenHeading isCentered title={title} message={message} />
      {children}
    </CenteredLayout>
  );
}
