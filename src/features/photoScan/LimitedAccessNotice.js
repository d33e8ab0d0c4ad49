import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";

export function LimitedAccessNotice({ onChooseMore }) {
  const { t } = useTranslation();
  return (
    <Notice
      title={t("photoScan.limited.title")}
      message={t("photoScan.limited.message")}
      actionLabel={t("photoScan.limited.chooseMore")}
      onAction={onChooseMore}
    />
  );
}
