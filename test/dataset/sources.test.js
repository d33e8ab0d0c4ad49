import { loadFullSourceData } from "../helpers/loadFullSourceData";
import { describeWithFullDataset } from "../helpers/testDataset";

describeWithFullDataset("the source reader", () => {
  let sourceData;
  const findMunicipality = (code) => sourceData.municipalities.find((municipality) => municipality.code === code);
  const findEntities = (code, name) =>
    sourceData.entities.filter((entity) => entity.municipalityCode === code && entity.name === name);

  beforeAll(() => {
    sourceData = loadFullSourceData();
  });

  test("takes only the 13,983 postal code pairs that INE publishes", () => {
    expect(sourceData.postcodes).toHaveLength(13_983);
  });

  test("keeps a former name as an alternative name", () => {
    expect(findMunicipality("17079").alternativeNames).toContain("Gerona");
  });

  test("skips English names", () => {
    expect(findMunicipality("41091").alternativeNames).not.toContain("Seville");
  });

  test("keeps only the settlement when its parish has the same name", () => {
    expect(findEntities("33008", "Bulnes")).toMatchObject([{ isCollective: false }]);
  });

  test("drops the entity that has its municipality's name", () => {
    expect(findEntities("45168", "Toledo")).toEqual([]);
  });

  test("leaves no control character in an entity name", () => {
    expect(sourceData.entities.filter(({ name }) => /\p{Cc}/u.test(name))).toEqual([]);
  });
});
