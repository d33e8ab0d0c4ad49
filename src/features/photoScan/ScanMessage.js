import { AppButton } from "../../../components/AppButton";
import { MessageState } from "../../../components/MessageState";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { ScanLayout } from "./ScanLayout";

/** A scan that ended with nothing to review. `children` go below the message. */
export function ScanMessage({ actionLabel, onAction, children, ...messageProps }) {
  useAnnouncement(messageProps.title);
  return (
    <ScanLayout actions={<AppButton label={actionLabel} onPress={onAction} />}>
      <MessageState {...messageProps} />
      {children}
    </ScanLayout>
  );
}
