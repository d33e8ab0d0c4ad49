import { fireEvent, screen } from "@testing-library/react-native";
import { PATONES_CODE } from "../../dev/buildDetailScenario";
import { buildVisit } from "../../dev/sampleVisits";
import { NOTE_SAVE_DELAY_MS } from "../../src/features/detail/note/useNoteDraft";
import { MAX_NOTE_LENGTH } from "../../src/visits/limits";
import { advanceTime } from "../helpers/renderApp";
import { renderDetail } from "../helpers/renderDetail";

const getNoteField = () => screen.getByLabelText("Note");

async function renderWithDraft({ note = "", typedText }) {
  const app = await renderDetail({ visit: { note } });
  await app.user.type(getNoteField(), typedText, { skipBlur: true });
  return app;
}

/** Starts a pull, and returns a function that completes it with another device's version of the visit. */
async function startPull({ services, setAppState }) {
  let resolvePull;
  jest.spyOn(services.syncStore, "pullVisits").mockReturnValueOnce(new Promise((resolve) => (resolvePull = resolve)));
  await setAppState("active");
  return async function completePull(fields) {
    const visit = buildVisit({ municipalityCode: PATONES_CODE, updatedAt: "2026-10-12T09:00:00.000Z", ...fields });
    resolvePull({ visits: [visit], skipReasons: [] });
    await advanceTime(0);
  };
}

describe("a draft is saved", () => {
  test("after a pause, and not on each keystroke", async () => {
    const { readStoredVisit } = await renderWithDraft({ typedText: "Rain" });
    expect((await readStoredVisit()).note).toBe("");

    await advanceTime(NOTE_SAVE_DELAY_MS);

    expect((await readStoredVisit()).note).toBe("Rain");
  });

  test("on going back at once", async () => {
    const { readStoredVisit } = await renderWithDraft({ typedText: "Rain" });

    fireEvent(screen.getByRole("heading", { name: "Patones" }), "dismissed", { nativeEvent: { dismissCount: 1 } });

    expect((await readStoredVisit()).note).toBe("Rain");
  });

  test.each(["inactive", "background"])("when the app state becomes %s at once", async (appState) => {
    const { setAppState, readStoredVisit } = await renderWithDraft({ typedText: "Rain" });

    await setAppState(appState);

    expect((await readStoredVisit()).note).toBe("Rain");
  });

  test("when the field loses focus", async () => {
    const { readStoredVisit } = await renderWithDraft({ typedText: "Rain" });

    fireEvent(getNoteField(), "blur");

    expect((await readStoredVisit()).note).toBe("Rain");
  });

  test("when it is empty", async () => {
    const { user, readStoredVisit } = await renderDetail({ visit: { note: "Rain" } });

    await user.clear(getNoteField());

    expect((await readStoredVisit()).note).toBe("");
  });
});

test("typing stops at 2,000 characters", async () => {
  await renderWithDraft({ note: "a".repeat(MAX_NOTE_LENGTH - 2), typedText: "bcd" });

  expect(screen.getByText("2,000 / 2,000")).toBeOnTheScreen();
});

describe("a synced edit", () => {
  test("replaces the text of a focused field that has no draft", async () => {
    const app = await renderDetail({ visit: { note: "Slate." } });
    const completePull = await startPull(app);
    fireEvent(getNoteField(), "focus");

    await completePull({ note: "Written on the iPad." });
    fireEvent(getNoteField(), "blur");

    expect(getNoteField()).toHaveDisplayValue("Written on the iPad.");
  });

  test("is merged with a pending draft", async () => {
    const app = await renderDetail({ visit: { note: "Slate houses." } });
    const completePull = await startPull(app);
    await app.user.type(getNoteField(), " Rain.", { skipBlur: true });

    await completePull({ note: "Black slate houses." });
    await advanceTime(NOTE_SAVE_DELAY_MS);

    expect((await app.readStoredVisit()).note).toBe("Black slate houses. Rain.");
  });

  test("is kept whole, with a message, when the draft no longer fits", async () => {
    const syncedNote = "a".repeat(MAX_NOTE_LENGTH);
    const app = await renderDetail();
    const completePull = await startPull(app);
    await app.user.type(getNoteField(), "Rain", { skipBlur: true });

    await completePull({ note: syncedNote });
    await advanceTime(NOTE_SAVE_DELAY_MS);

    expect((await app.readStoredVisit()).note).toBe(syncedNote);
    expect(screen.getByText(/your last words no longer fit/)).toBeOnTheScreen();
  });

  test("that unmarks the visit does not discard a pending draft", async () => {
    const app = await renderDetail();
    const completePull = await startPull(app);
    await app.user.type(getNoteField(), "Rain", { skipBlur: true });

    await completePull({ deleted: true });

    expect(await app.readStoredVisit()).toMatchObject({ deleted: false, note: "Rain" });
  });
});
