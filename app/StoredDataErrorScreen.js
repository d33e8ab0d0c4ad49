import { useTranslation } from "react-i18next";
import { AppButton } from "../components/AppButton";
import { ExportRawDataButton } from "./ExportRawDataButton";
import { FailureLayout } from "./FailureLayout";
import { OpenReadableDataButton } from "./OpenReadableDataButton";

/** `reason` is that of a StoredDataError. */
export function StoredDataErrorScreen({ reason, onRetry }) {
  const { t } = useTranslation();
  return (
    <FailureLayout
      icon="database-alert-outline"
      title={t("common.storedData.title")}
      message={t(`common.storedData.${reason}`)}
    >
      <AppButton label={t("common.retry")} onPress={onRetry} />
      <ExportRawDataButton />
      {reason === "corrupt" && <OpenReadableDataButton onQuarantined={onRetry} />}
    </FailureLayout>
  );
}
