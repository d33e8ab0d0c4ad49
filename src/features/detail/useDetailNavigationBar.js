import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { IconAction } from "../../../components/IconAction";

/** The bar's button shows the municipality on the map or, while the note has focus, closes the keyboard. */
export function useDetailNavigationBar({ municipalityCode, title, backgroundColor, isEditing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: title,
      headerStyle: { backgroundColor },
      headerRight: () =>
        isEditing ? (
          <IconAction icon="check-bold" label={t("common.done")} onPress={Keyboard.dismiss} />
        ) : (
          <IconAction
            icon="map-outline"
            label={t("detail.showOnMap")}
            onPress={() => navigation.popTo("Map", { focusCode: municipalityCode })}
          />
        ),
    });
  }, [navigation, t, municipalityCode, title, backgroundColor, isEditing]);
}
