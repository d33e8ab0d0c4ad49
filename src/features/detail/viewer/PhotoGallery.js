import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { View } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";
import { useDispatch } from "react-redux";
import { movePhotoToFront } from "../../../redux/photoActions";
import { useKeepPhotoCopy } from "../photos/useKeepPhotoCopy";
import { useRemovePhoto } from "../photos/useRemovePhoto";
import { PhotoPage } from "./PhotoPage";
import { usePullToClose } from "./usePullToClose";
import { ViewerBottomBar, ViewerTopBar } from "./ViewerControls";

const PAGE_GAP = 24;
const MAX_ZOOM_SCALE = 4;

/** `photos` must not be empty. */
export function PhotoGallery({ municipalityCode, photos, initialPhotoId, onClose }) {
  const dispatch = useDispatch();
  const removePhoto = useRemovePhoto(municipalityCode);
  const handleVerticalPull = usePullToClose(onClose);
  const galleryRef = useRef(null);
  const [activePhotoId, setActivePhotoId] = useState(initialPhotoId);
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  const photoIds = photos.map(({ id }) => id);
  const activeIndex = Math.max(photoIds.indexOf(activePhotoId), 0);
  const activePhoto = photos[activeIndex];
  const { canKeepCopy, keepCopy } = useKeepPhotoCopy(municipalityCode, activePhoto);

  function removeActivePhoto() {
    setActivePhotoId(photoIds[activeIndex + 1] ?? photoIds[activeIndex - 1]);
    removePhoto(activePhoto.id);
  }

  return (
    <>
      <StatusBar style="light" hidden={!areControlsVisible} />
      <Gallery
        // The gallery tracks an index, so it is remounted on the active photo when the order or the count changes.
        key={photoIds.join()}
        ref={galleryRef}
        data={photos}
        initialIndex={activeIndex}
        keyExtractor={({ id }) => id}
        renderItem={(photo, index) => (
          <View aria-hidden={index !== activeIndex}>
            <PhotoPage municipalityCode={municipalityCode} photo={photo} />
          </View>
        )}
        gap={PAGE_GAP}
        maxScale={MAX_ZOOM_SCALE}
        onIndexChange={(index) => setActivePhotoId(photoIds[index])}
        onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
        onVerticalPull={handleVerticalPull}
      />
      {areControlsVisible && (
        <>
          <ViewerTopBar
            photo={activePhoto}
            index={activeIndex}
            photoCount={photos.length}
            onIndexChange={(index) => galleryRef.current.setIndex(index)}
            onClose={onClose}
          />
          <ViewerBottomBar
            isFirst={activeIndex === 0}
            canKeepCopy={canKeepCopy}
            onKeepCopy={keepCopy}
            onMakeFirst={() => dispatch(movePhotoToFront({ municipalityCode, photoId: activePhoto.id }))}
            onRemove={removeActivePhoto}
          />
        </>
      )}
    </>
  );
}
