import { normalizeName } from "./normalizeName";

test.each([
  ["upper case and accents", "ÁVILA", "avila"],
  ["a tilde, a cedilla and a diaeresis", "Coruña Calçada Güímar", "coruna calcada guimar"],
  ["a decomposed accent", "A\u0301vila", "avila"],
  ["a hyphen", "Vitoria-Gasteiz", "vitoria gasteiz"],
  ["a typed apostrophe", "L'Alcúdia", "l alcudia"],
  ["a typographic apostrophe", "L’Alcúdia", "l alcudia"],
  ["repeated and non-breaking spaces", "  San \u00a0 Roque ", "san roque"],
  ["digits", "Quilòmetre 3", "quilometre 3"],
  ["text without letters or digits", "¿* ?", ""],
])("normalizeName handles %s", (_description, name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});
