import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { StaticMap } from "../../../components/maps/StaticMap";
import { useServices } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { BOUNDARY_CREDIT } from "../../geo/boundaryCredit";
import { getProvinceKind } from "../../geo/getProvinceKind";
import { useFormatters } from "../../i18n/useFormatters";
import { selectVisitedCodesByProvince } from "../../redux/progressSelectors";

export const IMAGE_SIZE = { pixelWidth: 1080, pixelHeight: 1350 };
export const IMAGE_ASPECT_RATIO = IMAGE_SIZE.pixelWidth / IMAGE_SIZE.pixelHeight;

/** In points, on every device. At a device scale of 2 it has IMAGE_SIZE's pixels, so a capture never enlarges it. */
export const LAYOUT_WIDTH = 540;

const COUNTRY_MAP_BOX = { top: 145, width: 510, height: 505 };
const PROVINCE_MAP_BOX = { top: 155, width: 480, height: 420 };

const TWO_LINE_CREDIT = BOUNDARY_CREDIT.replace(" CC-BY", "\nCC-BY");

function ImageText({ color, style, children }) {
  return (
    <Text allowFontScaling={false} style={[style, { color }]}>
      {children}
    </Text>
  );
}

/** The exported picture of `scope`. It ignores the text size setting and the app's theme. */
export function ShareImage({ ref, scope, colors }) {
  const { t } = useTranslation();
  const { dataset, appInfo } = useServices();
  const { formatInteger, formatPercentage } = useFormatters();
  const visitedCodesByProvince = useDatasetSelector(selectVisitedCodesByProvince);
  const mapBox = scope.provinceCode ? PROVINCE_MAP_BOX : COUNTRY_MAP_BOX;
  const totalKey = getProvinceKind(scope.provinceCode) === "territories" ? "share.territoryTotal" : "share.total";

  return (
    <View
      ref={ref}
      testID="share-image"
      collapsable={false}
      style={[styles.image, { backgroundColor: colors.mapBackground }]}
    >
      <View style={[styles.map, { top: mapBox.top }]}>
        <StaticMap
          dataset={dataset}
          provinceCode={scope.provinceCode}
          visitedCodesByProvince={visitedCodesByProvince}
          width={mapBox.width}
          height={mapBox.height}
          colors={colors}
          insetLabel={t("map.inset")}
        />
      </View>
      <View>
        {scope.provinceCode ? (
          <ImageText color={colors.textSecondary} style={styles.overline}>
            {scope.name}
          </ImageText>
        ) : null}
        <ImageText color={colors.text} style={styles.visitedCount}>
          {formatInteger(scope.visitedCount)}
          <ImageText color={colors.textSecondary} style={styles.totalCount}>
            {" "}
            {t(totalKey, { count: scope.totalCount })}
          </ImageText>
        </ImageText>
        <ImageText color={colors.primary} style={styles.overline}>
          {t("map.progress.caption", { percentage: formatPercentage(scope.percentage) })}
        </ImageText>
      </View>
      <View style={styles.footer}>
        <ImageText color={colors.text} style={styles.appName}>
          {appInfo.name}
        </ImageText>
        <ImageText color={colors.textSecondary} style={styles.credit}>
          {TWO_LINE_CREDIT}
        </ImageText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    width: LAYOUT_WIDTH,
    height: LAYOUT_WIDTH / IMAGE_ASPECT_RATIO,
    justifyContent: "space-between",
    padding: 30,
  },
  map: { position: "absolute", left: 0, right: 0, alignItems: "center" },
  overline: { fontSize: 16, fontWeight: "800", letterSpacing: 1.5, textTransform: "uppercase" },
  visitedCount: { fontSize: 54, fontWeight: "800", letterSpacing: -1.25 },
  totalCount: { fontSize: 21, fontWeight: "500", letterSpacing: 0 },
  footer: { alignItems: "flex-end" },
  appName: { fontSize: 27, fontWeight: "800", letterSpacing: -0.5 },
  credit: { fontSize: 12.5, textAlign: "right" },
});
