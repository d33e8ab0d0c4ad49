import { buildCollectorVisits } from "../sampleVisits";

const routes = [{ name: "Settings" }];

const collectorSettings = {
  routes,
  storedState: ({ dataset }) => ({
    visits: buildCollectorVisits(dataset),
    settings: { lastScanAt: "2026-09-20T17:42:00.000Z" },
  }),
};

export const settingsScenarios = {
  "settings-sync-on": collectorSettings,
  "settings-sync-off": { routes, storedState: { settings: { syncEnabled: false } } },
  "settings-sync-unavailable": { routes, standIns: { syncStore: { status: "unavailable" } } },
  "settings-attributions": { routes: [...routes, { name: "Attributions" }] },
  "settings-delete-confirmation": {
    ...collectorSettings,
    async play({ screen, user, t }) {
      await user.click(await screen.findByText(t("settings.deleteAll.action")));
      await user.type(await screen.findByRole("textbox"), t("settings.deleteAll.keyword"));
    },
  },
};
