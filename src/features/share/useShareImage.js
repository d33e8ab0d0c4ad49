import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { IMAGE_SIZE } from "./ShareImage";

const FILE_NAME = "Lindes.png";
const FILE_TYPE = { mimeType: "image/png", uti: "public.png" };

/** `shareImage` captures the view in `imageRef` and opens the share sheet. `status` is "idle", "busy" or "failed". */
export function useShareImage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { viewCapture, files, sharing } = useServices();
  const imageRef = useRef(null);
  const [status, setStatus] = useState("idle");

  async function shareImage() {
    setStatus("busy");
    try {
      const bytes = await viewCapture.capturePng(imageRef, IMAGE_SIZE);
      const uri = await files.writeCacheFile(FILE_NAME, bytes);
      setStatus("idle");
      if (navigation.isFocused()) await sharing.shareFile(uri, FILE_TYPE);
    } catch {
      setStatus("failed");
      AccessibilityInfo.announceForAccessibility(t("share.failed"));
    }
  }

  return { imageRef, status, shareImage };
}
