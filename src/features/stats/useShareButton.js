import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "../../../components/IconAction";

/** Adds a header button that opens Share for `provinceCode`, or for the country when it is omitted. */
export function useShareButton(provinceCode) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconAction
          icon="export-variant"
          label={t("common.screens.share")}
          onPress={() => navigation.navigate("Share", { provinceCode })}
        />
      ),
    });
  }, [navigation, provinceCode, t]);
}
