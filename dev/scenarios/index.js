import { appScenarios } from "./appScenarios";
import { backupScenarios } from "./backupScenarios";
import { celebrationScenarios } from "./celebrationScenarios";
import { detailScenarios } from "./detailScenarios";
import { hereScenarios } from "./hereScenarios";
import { mapScenarios } from "./mapScenarios";
import { overlayScenarios } from "./overlayScenarios";
import { photoScanScenarios } from "./photoScanScenarios";
import { searchScenarios } from "./searchScenarios";
import { settingsScenarios } from "./settingsScenarios";
import { shareScenarios } from "./shareScenarios";
import { statsScenarios } from "./statsScenarios";

export const scenarios = {
  ...appScenarios,
  ...backupScenarios,
  ...celebrationScenarios,
  ...detailScenarios,
  ...hereScenarios,
  ...mapScenarios,
  ...overlayScenarios,
  ...photoScanScenarios,
  ...searchScenarios,
  ...settingsScenarios,
  ...shareScenarios,
  ...statsScenarios,
};
