import { screen } from "@testing-library/react-native";
import { pickInSettings, pressButton } from "../helpers/backupActions";
import { buildBackupText } from "../helpers/buildBackupText";
import { longPressMunicipality } from "../helpers/mapGestures";
import { renderApp } from "../helpers/renderApp";
import { unmarkInDetail } from "../helpers/unmarkInDetail";

const MARKED_CODES = ["45168", "10037", "50297"];

test("after marking 3, unmarking 1 and importing an unknown code, every count says 2", async () => {
  let app = await renderApp();
  async function relaunchApp(routes) {
    await app.unmount();
    app = await renderApp({ services: app.services, routes });
  }

  for (const municipalityCode of MARKED_CODES) {
    await relaunchApp();
    await longPressMunicipality(municipalityCode);
  }
  await unmarkInDetail(app.user);
  await relaunchApp([{ name: "Settings" }]);
  const visits = [{ municipalityCode: "99999" }, { municipalityCode: MARKED_CODES[0], note: "Corpus" }];
  await pickInSettings(app, buildBackupText({ visits }));
  await pressButton(app.user, "Merge with my visits");

  await pressButton(app.user, "See my map");
  expect(screen.getByLabelText(/^2 of 8,220 municipalities/)).toBeOnTheScreen();
  await pressButton(app.user, "Stats");
  expect(screen.getByLabelText(/^2 of 8,220 visited/)).toBeOnTheScreen();
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: /: 2 in total/ });
  expect(app.services.widget.snapshots.at(-1).countText).toBe("2");
  await relaunchApp([{ name: "Share" }]);
  expect(await screen.findByLabelText(/^Map of Spain: 2 of 8,220 visited/)).toBeOnTheScreen();
});
