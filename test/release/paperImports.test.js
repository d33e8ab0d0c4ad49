import { transformFileSync } from "@babel/core";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { PROJECT_DIRECTORY } from "../../scripts/dataset/directories";

function listSourcePaths(directoryName) {
  const directory = path.join(PROJECT_DIRECTORY, directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(".js") && !name.endsWith(".test.js"))
    .map((name) => path.join(directory, name));
}

// Paper's Babel plugin falls back to the index for an export that it cannot map, such as MD3DarkTheme.
test("a production build never imports Paper's index, which loads every component", () => {
  const importerPaths = ["app", "components", "src"]
    .flatMap(listSourcePaths)
    .filter((sourcePath) => readFileSync(sourcePath, "utf8").includes("react-native-paper"));

  const indexImporterPaths = importerPaths.filter((sourcePath) => {
    const { code } = transformFileSync(sourcePath, { envName: "production" });
    return /"react-native-paper(\/lib\/module\/index\.js)?"/.test(code);
  });

  expect(importerPaths).not.toHaveLength(0);
  expect(indexImporterPaths).toEqual([]);
});
