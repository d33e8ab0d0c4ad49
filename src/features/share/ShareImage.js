import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { StaticMap } from "../../../components/maps/StaticMap";
import { useServices } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { BOUNDARY_CREDIT } from "../../geo/boundaryCredit";
import { useFormatters } from "../../i18n/useFormatters";
import { selectVisitedCodesByProvince } from "../../redux/progressSelectors";

export const IMAGE_SIZE = { pixelWidth: 1080, pixelHeight: 1350 };
export const IMAGE_ASPECT_RATIO = IMAGE_SIZE.pixelWidth / IMAGE_SIZE.pixelHeight;

// Every length below is in pixels of the exported image.
const MARGIN = 60;
const COUNTRY_MAP_BOX = { top: 290, width: 1020, height: 1010 };
const PROVINCE_MAP_BOX = { top: 310, width: 960, height: 840 };

const TWO_LINE_CREDIT = BOUNDARY_CREDIT.replace(" CC-BY", "\nCC-BY");

function ImageText({ style, children }) {
  return (
    <Text allowFontScaling={false} style={style}>
      {children}
    </Text>
  );
}

/** The exported picture of `scope`, `width` points wide. It ignores the text size setting and the app's theme. */
export function ShareImage({ ref, scope, colors, width }) {
  const { t } = useTranslation();
  const { dataset, appInfo } = useServices();
  const { formatInteger, formatPercentage } = useFormatters();
  const visitedCodesByProvince = useDatasetSelector(selectVisitedCodesByProvince);
  const toPoints = (pixels) => (pixels * width) / IMAGE_SIZE.pixelWidth;
  const styles = createStyles(colors, toPoints);
  const mapBox = scope.provinceCode ? PROVINCE_MAP_BOX : COUNTRY_MAP_BOX;

  return (
    <View ref={ref} testID="share-image" collapsable={false} style={styles.image}>
      <View style={[styles.map, { top: toPoints(mapBox.top) }]}>
        <StaticMap
          dataset={dataset}
          provinceCode={scope.provinceCode}
          visitedCodesByProvince={visitedCodesByProvince}
          width={toPoints(mapBox.width)}
          height={toPoints(mapBox.height)}
          colors={colors}
          insetLabel={t("map.inset")}
        />
      </View>
      <View>
        {scope.provinceCode ? <ImageText style={styles.name}>{scope.name}</ImageText> : null}
        <ImageText style={styles.visitedCount}>
          {formatInteger(scope.visitedCount)}
          <ImageText style={styles.totalCount}>{` ${t("share.total", { count: scope.totalCount })}`}</ImageText>
        </ImageText>
        <ImageText style={styles.percentage}>
          {t("map.progress.caption", { percentage: formatPercentage(scope.percentage) })}
        </ImageText>
      </View>
      <View style={styles.footer}>
        <ImageText style={styles.appName}>{appInfo.name}</ImageText>
        <ImageText style={styles.credit}>{TWO_LINE_CREDIT}</ImageText>
      </View>
    </View>
  );
}

function createStyles(colors, toPoints) {
  const overline = {
    fontSize: toPoints(32),
    fontWeight: "800",
    letterSpacing: toPoints(3),
    textTransform: "uppercase",
  };
  return StyleSheet.create({
    image: {
      width: toPoints(IMAGE_SIZE.pixelWidth),
      height: toPoints(IMAGE_SIZE.pixelHeight),
      justifyContent: "space-between",
      padding: toPoints(MARGIN),
      backgroundColor: colors.mapBackground,
    },
    map: { position: "absolute", left: 0, right: 0, alignItems: "center" },
    name: { ...overline, color: colors.textSecondary },
    visitedCount: { fontSize: toPoints(108), fontWeight: "800", letterSpacing: toPoints(-2.5), color: colors.text },
    totalCount: { fontSize: toPoints(42), fontWeight: "500", letterSpacing: 0, color: colors.textSecondary },
    percentage: { ...overline, color: colors.primary },
    footer: { alignItems: "flex-end" },
    appName: { fontSize: toPoints(54), fontWeight: "800", letterSpacing: toPoints(-1), color: colors.text },
    credit: { fontSize: toPoints(25), textAlign: "right", color: colors.textSecondary },
  });
}
