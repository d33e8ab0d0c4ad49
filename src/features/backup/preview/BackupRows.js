import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../i18n/useFormatters";
import { getLivePhotos, getVisiblePhotos } from "../../../visits/visitRecord";
import { MunicipalityRow } from "./MunicipalityRow";

/** A visit that the backup adds or, with isVisited false, removes. */
export function BackupVisitRow({ visit, isVisited }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const photoCount = getVisiblePhotos(visit).length;
  return (
    <MunicipalityRow
      municipalityCode={visit.municipalityCode}
      isVisited={isVisited}
      details={[formatVisitDate(visit.date), photoCount > 0 && t("backup.json.photos", { count: photoCount })]}
      note={visit.note}
    />
  );
}

export function ChangedVisitRow({ before, after }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const addedPhotoCount = countExtraPhotos(after, before);
  const removedPhotoCount = countExtraPhotos(before, after);
  const effects = [
    before.date !== after.date && `${formatVisitDate(before.date)} → ${formatVisitDate(after.date)}`,
    before.note !== after.note && t(`backup.effects.${getNoteEffect(before.note, after.note)}`),
    addedPhotoCount > 0 && t("backup.effects.addsPhotos", { count: addedPhotoCount }),
    removedPhotoCount > 0 && t("backup.effects.removesPhotos", { count: removedPhotoCount }),
  ];
  return (
    <MunicipalityRow
      municipalityCode={after.municipalityCode}
      effects={effects.some(Boolean) ? effects : [t("backup.effects.reordersPhotos")]}
    />
  );
}

/** Counts the live photos of visit that otherVisit lacks. */
function countExtraPhotos(visit, otherVisit) {
  const otherIds = getLivePhotos(otherVisit).map((photo) => photo.id);
  return getLivePhotos(visit).filter((photo) => !otherIds.includes(photo.id)).length;
}

function getNoteEffect(noteBefore, noteAfter) {
  if (noteBefore === "") {
    return "addsNote";
  }
  return noteAfter === "" ? "removesNote" : "replacesNote";
}
