import { assert, property, string } from "fast-check";
import { mergeNoteEdits } from "./mergeNoteEdits";

test.each([
  ["an unchanged stored note", "Slate houses.", "Slate houses.", "Stone", "Stone"],
  [
    "edits of different words",
    "Slate houses.",
    "Black slate houses.",
    "Slate houses. Rain.",
    "Black slate houses. Rain.",
  ],
  ["the same edit on both sides", "Slate", "Slate houses", "Slate houses", "Slate houses"],
  ["two additions at the end", "Slate.", "Slate. Lunch.", "Slate. Rain.", "Slate. Lunch.\nRain."],
  ["two first notes", "", "Comimos en el mesón", "Llovió 🌧️", "Comimos en el mesón\nLlovió 🌧️"],
  ["an edit of a word that the other side deleted", "Slate huoses", "Slate", "Slate houses", "Slate houses"],
])("merges %s", (description, baseNote, storedNote, draftNote, expectedNote) => {
  expect(mergeNoteEdits({ baseNote, storedNote, draftNote })).toBe(expectedNote);
});

test("an unchanged draft leaves any stored note intact", () => {
  const noteArbitrary = string({ unit: "grapheme" });

  assert(
    property(noteArbitrary, noteArbitrary, (baseNote, storedNote) => {
      expect(mergeNoteEdits({ baseNote, storedNote, draftNote: baseNote })).toBe(storedNote);
    }),
    { seed: 1 },
  );
});

test("merges a note whose first word is also an Object property name", () => {
  const edits = { baseNote: "constructor", storedNote: "constructor local", draftNote: "constructor" };

  expect(mergeNoteEdits(edits)).toBe("constructor local");
});
