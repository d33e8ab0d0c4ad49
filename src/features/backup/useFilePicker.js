import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showErrorToast } from "../../../components/toasts";
import { useServices } from "../../context/ServicesContext";

/** Returns pickImportFile(format), which opens the document picker and shows the picked file on the Import screen. */
export function useFilePicker() {
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();

  return async function pickImportFile(format) {
    try {
      const file = await files.pickFile();
      if (file) {
        navigation.navigate("Import", { format, file });
      }
    } catch {
      showErrorToast(t("backup.pickFailed"));
    }
  };
}
