import { AppButton } from "../../../components/AppButton";
import { CenteredLayout } from "../../../components/CenteredLayout";
import { MessageState } from "../../../components/MessageState";
import { useAnnouncement } from "../../../components/useAnnouncement";

/** A scan that ended with nothing to review. `children` go below the message. */
export function ScanMessage({ actionLabel, onAction, children, ...messageProps }) {
  useAnnouncement(messageProps.title);
  return (
    <CenteredLayout actions={<AppButton label={actionLabel} onPress={onAction} />}>
      <MessageState {...messageProps} />
      {children}
    </CenteredLayout>
  );
}
