import { buildProvinceVisitsExcept } from "../buildProvinceVisitsExcept";
import { photoScanScenarios } from "./photoScanScenarios";

const COMILLAS_CODE = "39024";
const LAST_CODES = [COMILLAS_CODE, "11035", "20036"];

export const celebrationScenarios = {
  "celebration-province": {
    storedState: ({ dataset }) => ({ visits: buildProvinceVisitsExcept(dataset, COMILLAS_CODE) }),
    routes: [{ name: "Map", params: { focusCode: COMILLAS_CODE } }],
    async play({ screen, user, t }) {
      const target = await screen.findByRole("button", { name: t("map.card.hold") });
      await user.pointer({ keys: "[MouseLeft>]", target });
      await screen.findByText(t("celebration.share"));
    },
  },
  "celebration-several-provinces": {
    ...photoScanScenarios["scan-imported"],
    storedState: ({ dataset }) => ({ visits: LAST_CODES.flatMap((code) => buildProvinceVisitsExcept(dataset, code)) }),
  },
};
