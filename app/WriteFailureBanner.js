import { useTranslation } from "react-i18next";
import { BottomActionBar } from "../components/BottomActionBar";
import { Notice } from "../components/Notice";
import { useAnnouncement } from "../components/useAnnouncement";

/** Sits below the navigator while storage refuses writes, so every screen, and the backup export, stays usable. */
export function WriteFailureBanner() {
  const { t } = useTranslation();
  const title = t("common.writeFailure.title");
  useAnnouncement(title);
  return (
    <BottomActionBar>
      <Notice tone="danger" icon="alert-circle-outline" title={title} message={t("common.writeFailure.message")} />
    </BottomActionBar>
  );
}
