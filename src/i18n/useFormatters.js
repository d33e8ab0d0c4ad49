import { useTranslation } from "react-i18next";
import { getFormatters } from "./getFormatters";

export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}
