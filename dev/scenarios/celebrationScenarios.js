import { buildProvinceVisitsExcept } from "../buildProvinceVisitsExcept";
import { photoScanScenarios } from "./photoScanScenarios";

// The location stand-in reports a position in Torrelaguna.
const TORRELAGUNA_CODE = "28151";
// Comillas, Tarifa and Hondarribia, which are in the sample photo library.
const SCANNED_CODES = ["39024", "11035", "20036"];

const provinceScenario = {
  storedState: ({ dataset }) => ({ visits: buildProvinceVisitsExcept(dataset, TORRELAGUNA_CODE) }),
  async play({ screen, user, t }) {
    await user.click(await screen.findByRole("button", { name: t("map.toolbar.here") }));
    await user.click(await screen.findByRole("button", { name: t("here.mark") }));
  },
};

export const celebrationScenarios = {
  "celebration-province": provinceScenario,
  "celebration-over-map": {
    ...provinceScenario,
    async play(context) {
      await provinceScenario.play(context);
      context.services.links.receiveUrl("lindes://map");
    },
  },
  "celebration-several-provinces": {
    ...photoScanScenarios["scan-imported"],
    storedState: ({ dataset }) => ({
      visits: SCANNED_CODES.flatMap((code) => buildProvinceVisitsExcept(dataset, code)),
    }),
  },
};
