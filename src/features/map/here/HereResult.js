import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { AppButton } from "../../../../components/AppButton";
import { Notice } from "../../../../components/Notice";
import { useServices } from "../../../context/ServicesContext";
import { selectVisit } from "../../../redux/visitSelectors";
import { CandidateChooser } from "./CandidateChooser";
import { CurrentMunicipality } from "./CurrentMunicipality";
import { HereMessage } from "./HereMessage";
import { NearbyList } from "./NearbyList";
import { resolvePosition } from "./resolvePosition";

export function HereResult({ position, isPrecise, onFocusMunicipality, onMark, onOpenDetail }) {
  const { t } = useTranslation();
  const { dataset, links } = useServices();
  const { candidateCodes, isCertain } = useMemo(() => resolvePosition(dataset, position), [dataset, position]);
  const [chosenCode, setChosenCode] = useState(candidateCodes[0]);
  const visit = useSelector((state) => selectVisit(state, chosenCode));

  useEffect(() => {
    if (chosenCode) onFocusMunicipality(chosenCode);
  }, [chosenCode, onFocusMunicipality]);

  const nearbyList = <NearbyList position={position} excludedCodes={candidateCodes} onOpenDetail={onOpenDetail} />;
  if (!chosenCode) {
    return (
      <>
        <HereMessage status="outside" />
        {nearbyList}
      </>
    );
  }

  return (
    <>
      {isCertain ? (
        <CurrentMunicipality municipalityCode={chosenCode} visit={visit} />
      ) : (
        <CandidateChooser
          candidateCodes={candidateCodes}
          chosenCode={chosenCode}
          accuracy={position.accuracy}
          onChoose={setChosenCode}
        />
      )}
      {visit ? (
        <AppButton icon="notebook-outline" label={t("map.card.openVisit")} onPress={() => onOpenDetail(chosenCode)} />
      ) : (
        <AppButton icon="map-marker-check" label={t("here.mark")} onPress={() => onMark(chosenCode)} />
      )}
      {!isPrecise && !isCertain && (
        <Notice
          icon="crosshairs-gps"
          message={t("here.approximate.preciseLocationOff")}
          actionLabel={t("common.openSettings")}
          onAction={() => links.openSettings()}
        />
      )}
      {nearbyList}
    </>
  );
}
