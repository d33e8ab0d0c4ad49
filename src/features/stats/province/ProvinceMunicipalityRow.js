import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { IconAction } from "../../../../components/IconAction";
import { ListRow } from "../../../../components/ListRow";
import { Silhouette } from "../../../../components/maps/Silhouette";
import { radius, spacing, useAppTheme } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";
import { undoChange } from "../../../redux/visitActions";
import { selectVisit } from "../../../redux/visitSelectors";

function useDescription(municipality, visit) {
  const { t } = useTranslation();
  const { formatVisitDate, formatDecimal } = useFormatters();
  if (visit) return formatVisitDate(visit.date);
  if (municipality.population === null) return `${formatDecimal(municipality.areaKm2, 2)} km²`;
  return t("common.people", { count: municipality.population });
}

/** `markChange` is the change that marked this row on this screen, if there is one. */
export const ProvinceMunicipalityRow = memo(function ProvinceMunicipalityRow({ municipality, markChange, onMark }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dataset = useDataset();
  const { colors } = useAppTheme();
  const [isPressed, setIsPressed] = useState(false);
  const { code, name } = municipality;
  const visit = useSelector((state) => selectVisit(state, code));
  const description = useDescription(municipality, visit);

  // After an edit, Undo would discard a note or photos without asking.
  const isUndoable = visit !== undefined && visit.updatedAt === markChange?.entries[0].after.updatedAt;
  const markMunicipality = () => onMark(municipality);
  const openDetail = () => navigation.navigate("Detail", { municipalityCode: code });

  return (
    <View style={[styles.row, isPressed && { backgroundColor: colors.fill }]}>
      <View style={styles.content}>
        <ListRow
          title={name}
          description={description}
          leading={<Silhouette dataset={dataset} municipalityCode={code} size={36} isVisited={Boolean(visit)} />}
          accessibilityLabel={`${name}, ${t(visit ? "common.visited" : "common.notVisited")}, ${description}`}
          accessibilityActions={visit ? [] : [{ name: "mark", label: t("stats.province.mark") }]}
          onAccessibilityAction={markMunicipality}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          onPress={openDetail}
          // Without an onLongPress after the mark, Pressable would report the end of that touch as a press.
          onLongPress={visit ? openDetail : markMunicipality}
        />
      </View>
      {isUndoable ? (
        <IconAction
          icon="undo-variant"
          size={22}
          label={t("stats.province.undoMark", { name })}
          style={{ borderRadius: radius.pill, backgroundColor: colors.primarySoft }}
          onPress={() => dispatch(undoChange(markChange))}
        />
      ) : (
        <IconAction
          icon="map-marker-outline"
          size={22}
          label={t("stats.province.showOnMap", { name })}
          onPress={() => navigation.popTo("Map", { focusCode: code })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
  content: { flex: 1 },
});
