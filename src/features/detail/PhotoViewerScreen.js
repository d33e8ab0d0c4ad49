import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSelector } from "react-redux";
import { darkTheme } from "../../../components/theme";
import { selectVisitPhotos } from "../../redux/visitSelectors";
import { PhotoGallery } from "./viewer/PhotoGallery";

/** Dark in both themes. Closes when the visit has no photo left. */
export function PhotoViewerScreen({ navigation, route }) {
  const { municipalityCode, photoId } = route.params;
  const photos = useSelector((state) => selectVisitPhotos(state, municipalityCode));
  const hasPhotos = photos.length > 0;

  useEffect(() => {
    if (!hasPhotos) {
      navigation.goBack();
    }
  }, [hasPhotos, navigation]);

  function closeViewer() {
    navigation.goBack();
  }

  return (
    <ThemeProvider theme={darkTheme}>
      <View onAccessibilityEscape={closeViewer} style={styles.screen}>
        {hasPhotos && (
          <PhotoGallery
            municipalityCode={municipalityCode}
            photos={photos}
            initialPhotoId={photoId}
            onClose={closeViewer}
          />
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.mapBackground },
});
