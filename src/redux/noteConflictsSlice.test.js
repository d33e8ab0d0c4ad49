import { allDataDeleted } from "./allDataDeleted";
import { noteConflictsSlice } from "./noteConflictsSlice";

test("Delete all data removes the conflicting drafts", () => {
  expect(noteConflictsSlice.reducer({ drafts: { 28107: "Rain" } }, allDataDeleted())).toEqual({ drafts: {} });
});
