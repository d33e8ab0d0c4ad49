import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useServices } from "../../context/ServicesContext";

export function LimitedAccessNotice({ onChooseMore }) {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Notice
      title={t("photoScan.limited.title")}
      message={t("photoScan.limited.message")}
      actionLabel={t("photoScan.limited.chooseMore")}
      onAction={onChooseMore}
      secondaryActionLabel={t("common.openSettings")}
      onSecondaryAction={() => links.openSettings()}
    />
  );
}
