import { configure, screen } from "@testing-library/dom";
import { userEvent } from "@testing-library/user-event";
import { createI18n } from "../../src/i18n/createI18n";
import { selectLanguage } from "../../src/i18n/selectLanguage";

const QUERY_TIMEOUT_MS = 30_000;

/** Runs the user actions that take a scenario from its first screen to its state. */
export async function playScenario(scenario, services) {
  configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS, getElementError: (message) => new Error(message) });
  const { t } = createI18n(selectLanguage(services.locale.getLanguageTags()));
  await scenario.play({ screen, user: userEvent.setup(), t, services });
}
