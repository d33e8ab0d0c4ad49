import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { CenteredLayout } from "../../../components/CenteredLayout";
import { Notice } from "../../../components/Notice";
import { ScreenHeading } from "../../../components/ScreenHeading";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { MunicipalityTiles } from "./MunicipalityTiles";
import { ProgressCard } from "./ProgressCard";

export function ScanRunning({ progress, isLimited, onCancel }) {
  const { t } = useTranslation();
  const title = t("photoScan.progress.title");
  useAnnouncement(title);
  return (
    <CenteredLayout actions={<AppButton variant="neutral" label={t("common.cancel")} onPress={onCancel} />}>
      <MunicipalityTiles municipalityCodes={progress.foundCodes.slice(-3)} />
      <ScreenHeading isCentered title={title} message={t("photoScan.progress.message")} />
      <ProgressCard progress={progress} />
      {isLimited && <Notice title={t("photoScan.limited.title")} />}
    </CenteredLayout>
  );
}
