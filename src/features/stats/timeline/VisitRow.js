import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { ListRow } from "../../../../components/ListRow";
import { Silhouette } from "../../../../components/maps/Silhouette";
import { PhotoThumbnail } from "../../../../components/media/PhotoThumbnail";
import { useDataset } from "../../../context/ServicesContext";
import { useVisitPhotoSource } from "../../../context/useVisitPhotoSource";
import { useFormatters } from "../../../i18n/useFormatters";
import { getVisiblePhotos } from "../../../visits/visitRecord";

const ARTWORK_SIZE = 48;

function VisitPhoto({ municipalityCode, photo }) {
  const { uri } = useVisitPhotoSource(municipalityCode, photo);
  return <PhotoThumbnail uri={uri} size={ARTWORK_SIZE} />;
}

export const VisitRow = memo(function VisitRow({ visit }) {
  const navigation = useNavigation();
  const dataset = useDataset();
  const { formatVisitDate, formatProvinceName } = useFormatters();
  const { municipalityCode, date, note } = visit;
  const { name, provinceCode } = dataset.getMunicipality(municipalityCode);
  const provinceName = formatProvinceName(dataset.getProvince(provinceCode));
  const [firstPhoto] = getVisiblePhotos(visit);
  const noteText = note.replace(/\s+/g, " ").trim();

  return (
    <ListRow
      title={name}
      description={date === null ? provinceName : `${formatVisitDate(date)} · ${provinceName}`}
      leading={
        <View style={styles.artwork}>
          {firstPhoto ? (
            <VisitPhoto municipalityCode={municipalityCode} photo={firstPhoto} />
          ) : (
            <Silhouette dataset={dataset} municipalityCode={municipalityCode} size={40} isVisited />
          )}
        </View>
      }
      hasChevron
      onPress={() => navigation.navigate("Detail", { municipalityCode })}
    >
      {noteText ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.note}>
          {noteText}
        </AppText>
      ) : null}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  artwork: { width: ARTWORK_SIZE, height: ARTWORK_SIZE, alignItems: "center", justifyContent: "center" },
  note: { marginTop: 2 },
});
