import { splitLabelByMatch } from "./splitLabelByMatch";

function bracketMatches(label, query) {
  return splitLabelByMatch(label, query)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join("");
}

test.each([
  ["a prefix typed without its accent", "Santillán de la Vega", "santillan", "[Santillán] de la Vega"],
  ["a later word", "Presa de Santillana", "santillan", "Presa de [Santillan]a"],
  ["the start of a word, not its middle", "Torremar del Mar", "mar", "Torremar del [Mar]"],
  ["each word of the query", "Alcalá de Henares", "alc hen", "[Alc]alá de [Hen]ares"],
  ["a word after an apostrophe", "L'Escala", "esc", "L'[Esc]ala"],
  ["punctuation that the query leaves out", "Vila-real", "vilar", "[Vila-r]eal"],
  ["a word into which the query puts a hyphen", "Montblanc", "mont-bl", "[Montbl]anc"],
  ["the first digits of a postal code", "28013", "280", "[280]13"],
  ["an abbreviated word", "Santa Pola", "sta p", "[Santa] [P]ola"],
  ["a name that the query follows with its province", "Mieres", "mieres asturias", "[Mieres]"],
  ["nothing in a label that only its alternative name matched", "Girona", "gerona", "Girona"],
])("splitLabelByMatch marks %s", (_description, label, query, expected) => {
  expect(bracketMatches(label, query)).toBe(expected);
});
