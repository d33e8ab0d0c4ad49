import { useTranslation } from "react-i18next";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { IconTile } from "../../../../components/IconTile";
import { useServices } from "../../../context/ServicesContext";
import { PanelHeader } from "../panel/PanelHeader";

const ICON_TILE_SIZE = 52;

const PRESENTATIONS = {
  locating: { tone: "primary" },
  denied: { tone: "warning", icon: "map-marker-off-outline", action: "openSettings" },
  servicesOff: { tone: "warning", icon: "crosshairs-off", action: "openSettings" },
  timeout: { tone: "warning", icon: "timer-sand", action: "retry" },
  failed: { tone: "warning", icon: "crosshairs-question", action: "retry" },
  outside: { tone: "primary", icon: "earth" },
};

/** A state with no municipality to show. status is a key of PRESENTATIONS. */
export function HereMessage({ status, onRetry }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { tone, icon, action } = PRESENTATIONS[status];

  return (
    <>
      <PanelHeader
        artwork={<IconTile icon={icon} tone={tone} size={ICON_TILE_SIZE} />}
        title={t(`here.${status}.title`)}
      />
      <AppText color="textSecondary">{t(`here.${status}.message`)}</AppText>
      {action === "openSettings" && (
        <AppButton icon="cog-outline" label={t("common.openSettings")} onPress={() => links.openSettings()} />
      )}
      {action === "retry" && <AppButton icon="refresh" label={t("common.retry")} onPress={onRetry} />}
    </>
  );
}
