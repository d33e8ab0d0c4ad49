import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { IconAction } from "../../../../components/IconAction";
import { Silhouette } from "../../../../components/maps/Silhouette";
import { BUTTON_HEIGHT, radius, spacing, useAppTheme } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";
import { selectVisit } from "../../../redux/visitSelectors";
import { HoldButton } from "./HoldButton";
import { PanelHeader } from "./PanelHeader";
import { VisitStatus } from "./VisitStatus";

const SILHOUETTE_SIZE = 64;
const NO_BREAK_SPACE = "\u00a0";

export function MunicipalityCard({ municipalityCode, onMark, onOpenDetail }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatProvinceName } = useFormatters();
  const dataset = useDataset();
  const visit = useSelector((state) => selectVisit(state, municipalityCode));
  const { name, provinceCode, population } = dataset.getMunicipality(municipalityCode);
  const facts = [formatProvinceName(dataset.getProvince(provinceCode))];
  if (population !== null) {
    facts.push(t("common.people", { count: population }).replace(" ", NO_BREAK_SPACE));
  }
  const openDetail = () => onOpenDetail(municipalityCode);

  const artwork = (
    <Silhouette
      dataset={dataset}
      municipalityCode={municipalityCode}
      size={SILHOUETTE_SIZE}
      isVisited={Boolean(visit)}
    />
  );
  return (
    <View testID="municipality-card" style={styles.card}>
      <PanelHeader artwork={artwork} title={name} announcement={t("map.card.selected", { name })}>
        <AppText color="textMuted">{facts.join(" · ")}</AppText>
        <VisitStatus visit={visit} />
      </PanelHeader>
      {visit ? (
        <AppButton icon="notebook-outline" label={t("map.card.openVisit")} onPress={openDetail} />
      ) : (
        <View style={styles.actions}>
          <HoldButton key={municipalityCode} onHold={() => onMark(municipalityCode)} />
          <IconAction
            icon="information-outline"
            label={t("map.card.details")}
            onPress={openDetail}
            style={[styles.detailsButton, { backgroundColor: colors.primarySoft }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  actions: { flexDirection: "row", gap: spacing.sm },
  detailsButton: { width: BUTTON_HEIGHT, height: "auto", borderRadius: radius.button },
});
