import { useTranslation } from "react-i18next";
import { showErrorToast } from "../../components/toasts";
import { useServices } from "./ServicesContext";

/** Returns a function that opens a URL in the browser, and shows a toast if that fails. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { links } = useServices();
  return (url) => links.openUrl(url).catch(() => showErrorToast(t("common.linkFailed")));
}
