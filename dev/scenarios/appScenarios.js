const corruptData = { standIns: { storage: { entries: { "persist:visits": '{"version":1,"sta' } } } };

export const appScenarios = {
  "app-splash": {
    staysOnSplash: true,
    prepare(services) {
      services.storage.getAllKeys = () => new Promise(() => {});
    },
  },
  "app-data-corrupt": corruptData,
  "app-data-recovery": {
    ...corruptData,
    async play({ screen, user, t }) {
      await user.click(await screen.findByText(t("common.storedData.recovery.action")));
      await screen.findByText(t("common.storedData.recovery.title"));
    },
  },
  "app-data-newer": { standIns: { storage: { entries: { "persist:visits": '{"version":2}' } } } },
  "app-data-read-failed": { standIns: { storage: { failingMethods: ["getAllKeys"] } } },
  "app-write-failed": {
    standIns: { storage: { failingMethods: ["setItem"] } },
    routes: [{ name: "Settings" }],
    async play({ screen, user, t }) {
      await user.click(await screen.findByRole("switch"));
      await screen.findByText(t("common.writeFailure.title"));
    },
  },
  "app-unexpected-error": {
    storedState: { settings: { mapMode: "overlay" } },
    prepare(services) {
      services.BaseMap = () => {
        throw new Error("BaseMap throws in the app-unexpected-error scenario.");
      };
    },
  },
};
