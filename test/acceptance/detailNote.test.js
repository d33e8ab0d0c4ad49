import { fireEvent, screen } from "@testing-library/react-native";
import { PATONES_CODE } from "../../dev/buildDetailScenario";
import { buildVisit } from "../../dev/sampleVisits";
import { NOTE_SAVE_DELAY_MS } from "../../src/features/detail/note/useNoteDraft";
import { MAX_NOTE_LENGTH } from "../../src/visits/limits";
import { advanceTime } from "../helpers/renderApp";
import { renderDetail } from "../helpers/renderDetail";
import { resizeWindow } from "../helpers/resizeWindow";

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

test("the note keeps its focus when the window widens to two columns", async () => {
  await renderWithDraft({ typedText: "Rain" });

  await resizeWindow({ width: 1180, height: 820 });

  expect(screen.getByText("4 / 2,000")).toBeOnTheScreen();
});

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

test("maxLength covers an imported note of 2,000 emoji, because iOS ignores a deletion above it", async () => {
  const note = "🌧".repeat(MAX_NOTE_LENGTH);

  await renderDetail({ visit: { note } });

  expect(getNoteField()).toHaveProp("maxLength", note.length);
});

test("an imported note of 2,000 emoji can be shortened", async () => {
  const shorterNote = "🌧".repeat(MAX_NOTE_LENGTH - 1);
  const { readStoredVisit } = await renderDetail({ visit: { note: `${shorterNote}🌧` } });

  fireEvent.changeText(getNoteField(), shorterNote);
  fireEvent(getNoteField(), "blur");

  expect((await readStoredVisit()).note).toBe(shorterNote);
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

  test("that unmarks the visit does not discard a pending draft", async () => {
    const app = await renderDetail();
    const completePull = await startPull(app);
    await app.user.type(getNoteField(), "Rain", { skipBlur: true });

    await completePull({ deleted: true });

    expect(await app.readStoredVisit()).toMatchObject({ deleted: false, note: "Rain" });
  });
});

describe("a draft that is too long to merge with a synced note", () => {
  const SYNCED_NOTE = "a".repeat(MAX_NOTE_LENGTH);

  async function renderWithConflict(syncedFields) {
    const app = await renderDetail();
    const completePull = await startPull(app);
    await app.user.type(getNoteField(), "Rain", { skipBlur: true });
    await completePull({ note: SYNCED_NOTE, ...syncedFields });
    return app;
  }

  test.each([
    ["Keep what I typed", "Rain"],
    ["Keep the saved note", SYNCED_NOTE],
  ])("is resolved by %s", async (buttonName, expectedNote) => {
    const { pressButton } = await renderWithConflict();
    await advanceTime(NOTE_SAVE_DELAY_MS);

    await pressButton(buttonName);

    expect(getNoteField()).toHaveDisplayValue(expectedNote);
  });

  test("is still offered, beside the synced note, after the app is terminated in the background", async () => {
    const { setAppState, relaunchApp } = await renderWithConflict();
    await setAppState("background");

    await relaunchApp();

    expect(screen.getByText("Rain")).toBeOnTheScreen();
    expect(screen.getByText(SYNCED_NOTE)).toBeOnTheScreen();
  });

  test("becomes the note if the other device also unmarked the visit", async () => {
    const { readStoredVisit } = await renderWithConflict({ deleted: true });

    expect(await readStoredVisit()).toMatchObject({ deleted: false, note: "Rain" });
  });
});
