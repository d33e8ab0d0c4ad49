import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { LimitedAccessNotice } from "./LimitedAccessNotice";
import { ProgressCard } from "./ProgressCard";
import { ScanIntroduction } from "./ScanIntroduction";
import { ScanMessage } from "./ScanMessage";
import { ScanResults } from "./ScanResults";
import { ScanRunning } from "./ScanRunning";
import { useCandidateSelection } from "./useCandidateSelection";
import { usePhotoScan } from "./usePhotoScan";

export function PhotoScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { scan, isLimited, startScan, cancelScan } = usePhotoScan();
  const selection = useCandidateSelection();

  switch (scan.status) {
    case "denied":
      return (
        <ScanMessage
          icon="image-lock-outline"
          title={t("photoScan.denied.title")}
          message={t("photoScan.denied.message")}
          actionLabel={t("common.openSettings")}
          onAction={() => links.openSettings()}
        />
      );
    case "running":
      return <ScanRunning progress={scan.progress} isLimited={isLimited} onCancel={cancelScan} />;
    case "cancelled":
      return (
        <ScanMessage
          icon="pause"
          title={t("photoScan.cancelled.title")}
          message={t("photoScan.cancelled.message")}
          actionLabel={t("photoScan.cancelled.resume")}
          onAction={startScan}
        >
          {scan.progress.processedCount > 0 && <ProgressCard progress={scan.progress} />}
        </ScanMessage>
      );
    case "failed":
      return (
        <ScanMessage
          icon="image-off-outline"
          tone="danger"
          title={t("photoScan.failed.title")}
          message={t("photoScan.failed.message")}
          actionLabel={t("common.retry")}
          onAction={startScan}
        />
      );
    case "finished":
      return (
        <ScanResults
          result={scan.result}
          candidates={scan.candidates}
          selection={selection}
          notice={isLimited ? <LimitedAccessNotice onAccessChange={startScan} /> : null}
          onDone={() => navigation.goBack()}
        />
      );
    default:
      return <ScanIntroduction onStart={startScan} />;
  }
}
