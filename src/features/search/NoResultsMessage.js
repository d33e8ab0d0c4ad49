import { useTranslation } from "react-i18next";
import { MessageState } from "../../../components/MessageState";
import { useAnnouncement } from "../../../components/useAnnouncement";

/** VoiceOver announces the title, because its focus stays on the keyboard. */
export function NoResultsMessage() {
  const { t } = useTranslation();
  const title = t("search.empty.title");
  useAnnouncement(title);

  return <MessageState icon="map-search-outline" title={title} message={t("search.empty.message")} />;
}
