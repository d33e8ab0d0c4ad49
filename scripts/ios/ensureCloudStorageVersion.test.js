import { ensureCloudStorageVersion } from "./ensureCloudStorageVersion";

function createPackageManager({ installedVersion, latestVersion }) {
  let version = installedVersion;
  return {
    readInstalledVersion: () => version,
    updatePackage() {
      version = latestVersion;
    },
  };
}

test("updates the defective version", () => {
  const packageManager = createPackageManager({ installedVersion: "3.1.0", latestVersion: "3.1.1" });

  ensureCloudStorageVersion(packageManager);

  expect(packageManager.readInstalledVersion()).toBe("3.1.1");
});

test("leaves a fixed version unchanged", () => {
  const packageManager = createPackageManager({ installedVersion: "3.1.1", latestVersion: "3.1.2" });

  ensureCloudStorageVersion(packageManager);

  expect(packageManager.readInstalledVersion()).toBe("3.1.1");
});

test("throws when no fixed version is available", () => {
  const packageManager = createPackageManager({ installedVersion: "3.1.0", latestVersion: "3.1.0" });

  expect(() => ensureCloudStorageVersion(packageManager)).toThrow("Install 3.1.1 or later");
});
