import { buildSearchParts } from "../../../scripts/dataset/buildSearchParts";
import { RESULT_LIMIT, searchPlaceIndex } from "./searchPlaceIndex";

const PARENT_MUNICIPALITY = { code: "33008", name: "Cabrales" };
const PROVINCES = [
  { code: "07", name: "Illes Balears", alternativeNames: [], communityCode: "04" },
  { code: "17", name: "Girona", alternativeNames: ["Gerona"], communityCode: "09" },
  { code: "33", name: "Asturias", alternativeNames: [], communityCode: "03" },
];

/** Returns a dataset whose place index has only the given places and PARENT_MUNICIPALITY. */
function buildDataset({ municipalities = [], entities = [], postcodes = [] }) {
  const sourceData = {
    municipalities: [PARENT_MUNICIPALITY, ...municipalities].map((municipality, index) => ({
      code: String(28000 + index),
      alternativeNames: [],
      population: 0,
      ...municipality,
    })),
    entities: entities.map((entity) => ({ municipalityCode: PARENT_MUNICIPALITY.code, population: 0, ...entity })),
    postcodes,
    provinces: PROVINCES,
    communities: [{ code: "09", name: "Cataluña" }],
  };
  const parts = buildSearchParts(sourceData, {
    getMunicipality: (code) => sourceData.municipalities.find((municipality) => municipality.code === code),
    getProvinceCode: (code) => code.slice(0, 2),
  });
  return { loadPart: (partName) => parts[partName] };
}

function searchLabels(dataset, query) {
  return searchPlaceIndex(dataset, query).map((place) => place.label);
}

describe("matching", () => {
  test.each([
    ["Ávila", "AVI"],
    ["Vitoria-Gasteiz", "gast"],
    ["Vila-real", "vila real"],
    ["Vila-real", "vilareal"],
    ["San Roque", "san-roque"],
    ["Montblanc", "mont-blanc"],
    ["L'Escala", "l’escala"],
    ["L'Escala", "lescala"],
    ["L'Escala", "escala"],
    ["Riba-roja d'Ebre", "ribaroja d'ebre"],
    ["Riba-roja d'Ebre", "riba-roja debre"],
    ["Vil.lanueva", "villanueva"],
    ["Les Avellanes", "avel·lanes"],
    ["les Vil·les", "villes"],
    ["A Coruña", "Coruña, A"],
    ["Las Rozas de Madrid", "rozas las"],
    ["Ferrol", "el ferrol"],
    ["San Roque", "  san   roque "],
    ["El Puerto de Santa María", "Pto. de Sta. Mª"],
    ["Santo Domingo de Silos", "sto domingo"],
    ["Sant Cugat del Vallès", "St.Cugat"],
    ["Villanueva de la Serena", "vva serena"],
    ["Covas (San Xoán)", "Covas (Sa"],
    ["Santiago de Compostela", "sant comp"],
    ["Quilòmetre 3", "quil 3"],
  ])("%s is found by %s", (name, query) => {
    expect(searchLabels(buildDataset({ municipalities: [{ name }] }), query)).toEqual([name]);
  });

  test("the middle of a word does not match", () => {
    expect(searchLabels(buildDataset({ municipalities: [{ name: "Toledo" }] }), "ledo")).toEqual([]);
  });

  test("a space in the query does not match inside a word", () => {
    expect(searchLabels(buildDataset({ municipalities: [{ name: "Santander" }] }), "san t")).toEqual([]);
  });

  test("the words of the query must occur in one name", () => {
    const dataset = buildDataset({ municipalities: [{ name: "Girona", alternativeNames: ["Gerona"] }] });

    expect(searchLabels(dataset, "girona gerona")).toEqual([]);
  });

  test.each(["", "   ", "|", ".*", "(", "#0", "0", "\n", "東京", "😀"])("the query %j finds nothing", (query) => {
    expect(searchPlaceIndex(buildDataset({}), query)).toEqual([]);
  });
});

describe("a name followed by its location", () => {
  const dataset = buildDataset({
    municipalities: [
      { code: "33037", name: "Mieres" },
      { code: "17105", name: "Mieres" },
      { code: "17062", name: "L'Escala" },
      { code: "07061", name: "Sóller", islandName: "Mallorca" },
    ],
    entities: [{ name: "Sotres" }, { name: "Sotres", municipalityCode: "33037" }],
    postcodes: [{ postcode: "33554", municipalityCode: "33008", count: 1 }],
  });

  test.each([
    ["mieres asturias", ["33037"]],
    ["Mieres (Gir", ["17105"]],
    ["mieres, gerona", ["17105"]],
    ["mieres cataluña", ["17105"]],
    ["Escala, L' (Girona)", ["17062"]],
    ["soller mallorca", ["07061"]],
    ["sotres cabrales", ["33008"]],
    ["33554 cabrales", ["33008"]],
    ["mieres mallorca", []],
  ])("%s leads to %j", (query, expectedCodes) => {
    expect(searchPlaceIndex(dataset, query).map((place) => place.municipalityCode)).toEqual(expectedCodes);
  });

  test("finds a place that the result limit cuts from the name alone", () => {
    const crowdedDataset = buildDataset({
      municipalities: Array(RESULT_LIMIT).fill({ name: "Villanueva del Pardillo" }),
      entities: [{ name: "Villanueva de Pría" }],
    });

    expect(searchLabels(crowdedDataset, "villanueva asturias")).toEqual(["Villanueva de Pría"]);
  });
});

describe("ranking", () => {
  test("the tier outranks the population", () => {
    const dataset = buildDataset({
      municipalities: [
        { name: "Villar del Soto", population: 4000 },
        { name: "Sotosalbos", population: 2000 },
        { name: "Soto", population: 1000 },
      ],
      entities: [
        { name: "Soto de Arriba", population: 5000 },
        { name: "El Soto", population: 3000 },
      ],
    });

    expect(searchLabels(dataset, "soto")).toEqual([
      "Soto",
      "Sotosalbos",
      "El Soto",
      "Villar del Soto",
      "Soto de Arriba",
    ]);
  });

  test("the population orders a tier", () => {
    const municipalities = [
      { name: "Valdemoro", population: 80_000 },
      { name: "València", population: 800_000 },
    ];

    expect(searchLabels(buildDataset({ municipalities }), "val")).toEqual(["València", "Valdemoro"]);
  });

  test.each([
    ["a name without its article", { name: "La Roda" }],
    ["half of a bilingual name", { name: "Erroda/Roda" }],
    ["a former name", { name: "Villanueva", alternativeNames: ["Roda"] }],
  ])("%s is an exact match", (_description, municipality) => {
    const dataset = buildDataset({ municipalities: [{ name: "Roda de Ter", population: 6000 }, municipality] });

    expect(searchLabels(dataset, "roda")).toEqual([municipality.name, "Roda de Ter"]);
  });

  test("the start of a current name outranks the start of an alternative name", () => {
    const municipalities = [
      { name: "Jaén", alternativeNames: ["Chaén"], population: 110_000 },
      { name: "Chantada", population: 8000 },
    ];

    expect(searchLabels(buildDataset({ municipalities }), "cha")).toEqual(["Chantada", "Jaén"]);
  });

  test("a municipality appears once when several of its names match", () => {
    const dataset = buildDataset({ municipalities: [{ name: "Vitoria-Gasteiz", alternativeNames: ["Vitoria"] }] });

    expect(searchLabels(dataset, "vitoria")).toEqual(["Vitoria-Gasteiz"]);
  });

  test("an entity that repeats half of its municipality's name is left out", () => {
    const dataset = buildDataset({
      municipalities: [{ code: "20069", name: "Donostia/San Sebastián" }],
      entities: [{ municipalityCode: "20069", name: "Donostia" }],
    });

    expect(searchLabels(dataset, "donostia")).toEqual(["Donostia/San Sebastián"]);
  });
});

describe("the result limit", () => {
  const dataset = buildDataset({ entities: Array(RESULT_LIMIT + 10).fill({ name: "O Castro" }) });

  test("cuts prefix matches", () => {
    expect(searchPlaceIndex(dataset, "cast")).toHaveLength(RESULT_LIMIT);
  });

  test("does not cut exact matches", () => {
    expect(searchPlaceIndex(dataset, "o castro")).toHaveLength(RESULT_LIMIT + 10);
  });
});

describe("postal codes", () => {
  const dataset = buildDataset({
    postcodes: [
      { postcode: "28189", municipalityCode: "28016", count: 5 },
      { postcode: "28189", municipalityCode: "28153", count: 90 },
      { postcode: "28013", municipalityCode: "28079", count: 1 },
    ],
  });

  test("a full code lists its main municipality first", () => {
    expect(searchPlaceIndex(dataset, "28189")).toEqual([
      { label: "28189", kind: "postcode", placeType: "postcode", municipalityCode: "28153" },
      { label: "28189", kind: "postcode", placeType: "postcode", municipalityCode: "28016" },
    ]);
  });

  test.each(["08 001", "08.001", "C.P. 08001", "8001"])("08001 is found by %s", (query) => {
    const postcodes = [{ postcode: "08001", municipalityCode: "08019", count: 1 }];

    expect(searchLabels(buildDataset({ postcodes }), query)).toEqual(["08001"]);
  });

  test("the first digits list the codes in ascending order", () => {
    expect(searchLabels(dataset, "28")).toEqual(["28013", "28189", "28189"]);
  });
});

describe("place types", () => {
  test.each([
    ["town", { population: 2000 }],
    ["village", { population: 100 }],
    ["hamlet", { population: 99 }],
    ["parish", { isCollective: true }],
    ["district", { isCollective: true, municipalityCode: "30030" }],
  ])("an entity is a %s with %j", (placeType, entity) => {
    const dataset = buildDataset({
      municipalities: [{ code: "30030", name: "Murcia" }],
      entities: [{ name: "Sotres", ...entity }],
    });

    expect(searchPlaceIndex(dataset, "sotres")).toMatchObject([{ kind: "entity", placeType }]);
  });

  test("a territory has the kind of a municipality", () => {
    const dataset = buildDataset({ municipalities: [{ name: "Bardenas Reales", isTerritory: true }] });

    expect(searchPlaceIndex(dataset, "bardenas")).toMatchObject([{ kind: "municipality", placeType: "territory" }]);
  });
});

test("the build rejects a label that contains the field separator", () => {
  expect(() => buildDataset({ entities: [{ name: "Soto|Alto" }] })).toThrow('"Soto|Alto"');
});
