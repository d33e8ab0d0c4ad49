import { getFullNameForms, getNameForms, getNameKey } from "./nameForms";

test.each(["Vall d'Uixó, la", "La Vall d’Uixó", "LA VALL DUIXO", "la vall d uixo"])(
  "getNameKey gives the spelling %s the common key",
  (name) => {
    expect(getNameKey(name)).toBe("lavallduixo");
  },
);

test("getFullNameForms returns a bilingual name and its halves", () => {
  expect(getFullNameForms("Pinós, el/Pinoso")).toEqual(["el Pinós/Pinoso", "el Pinós", "Pinoso"]);
});

test("getNameForms adds the form without the article", () => {
  expect(getNameForms("Coruña, A")).toEqual(["A Coruña", "Coruña"]);
});

test("getNameForms adds the form without the qualifier in parentheses", () => {
  expect(getNameForms("Perbes (San Pedro)")).toEqual(["Perbes (San Pedro)", "Perbes"]);
});

test("getNameForms returns a plain name once", () => {
  expect(getNameForms("Toledo")).toEqual(["Toledo"]);
});
