import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";

export function ScanPhotosButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppButton
      icon="image-search-outline"
      label={t("stats.empty.scanPhotos")}
      onPress={() => navigation.navigate("PhotoScan")}
      {...buttonProps}
    />
  );
}
