import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { ensureCloudStorageVersion } from "./ensureCloudStorageVersion";

const PACKAGE_NAME = "react-native-cloud-storage";

ensureCloudStorageVersion({
  readInstalledVersion: () => JSON.parse(readFileSync(`node_modules/${PACKAGE_NAME}/package.json`, "utf8")).version,
  updatePackage: () => execFileSync("npm", ["update", PACKAGE_NAME], { stdio: "inherit" }),
});
