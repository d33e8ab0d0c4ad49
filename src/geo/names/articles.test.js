import { removeArticle, restoreArticle } from "./articles";

test.each([
  ["Coruña, A", "A Coruña"],
  ["Coruña (A)", "A Coruña"],
  ["EJIDO,EL", "EL EJIDO"],
  ["Hospitalet de Llobregat, L'", "L'Hospitalet de Llobregat"],
  ["Orxa, l’/Lorcha", "l’Orxa/Lorcha"],
  ["Pinoso / Pinós, el", "Pinoso/el Pinós"],
])("restoreArticle turns %s into %s", (name, expected) => {
  expect(restoreArticle(name)).toBe(expected);
});

test("restoreArticle keeps a comma that no article follows", () => {
  expect(restoreArticle("Saus, Camallera i Llampaies")).toBe("Saus, Camallera i Llampaies");
});

test.each([
  ["A Coruña", "Coruña"],
  ["Las Rozas de Madrid", "Rozas de Madrid"],
  ["L’Escala", "Escala"],
  ["Ses Salines", "Salines"],
])("removeArticle turns %s into %s", (name, expected) => {
  expect(removeArticle(name)).toBe(expected);
});

test.each(["Laredo", "Les", "Elche"])("removeArticle keeps %s, which has no article", (name) => {
  expect(removeArticle(name)).toBe(name);
});
