import { CloudStorage } from "react-native-cloud-storage";
import { buildVisit } from "../../dev/sampleVisits";
import { createFakeCloudStorage } from "../../dev/standIns/createFakeCloudStorage";
import { createFakeIdGenerator } from "../../dev/standIns/createFakeIdGenerator";
import { createFakeStorage } from "../../dev/standIns/createFakeStorage";
import { createFakeSyncStore } from "../../dev/standIns/createFakeSyncStore";
import { createSyncStoreAdapter } from "./createSyncStoreAdapter";
import { getSyncFileName } from "./syncFile";

jest.mock("react-native-cloud-storage", () => ({
  ...jest.requireActual("react-native-cloud-storage"),
  CloudStorage: jest.fn(),
}));

const toledoVisit = buildVisit({ municipalityCode: "45168", note: "Mazapán" });
const madridVisit = buildVisit({ municipalityCode: "28079" });

function createFakeAccount() {
  const files = new Map();
  const [phone, tablet] = ["phone", "tablet"].map((fileName) => createFakeSyncStore({ files, fileName }));
  return {
    phone,
    tablet,
    signOut: () => phone.setStatus("unavailable"),
    makeUnreadable: (installationId, skipReason) => Object.assign(files.get(installationId), { skipReason }),
  };
}

function createICloudAccount() {
  const container = createFakeCloudStorage();
  CloudStorage.mockImplementation(() => container);
  const [phone, tablet] = ["phone", "tablet"].map((installationId) =>
    createSyncStoreAdapter({
      storage: createFakeStorage({ entries: { installationId } }),
      idGenerator: createFakeIdGenerator(),
    }),
  );
  return {
    phone,
    tablet,
    signOut: () => container.setSignedIn(false),
    makeUnreadable(installationId, skipReason) {
      const file = container.files.get(getSyncFileName(installationId));
      const changesByReason = {
        notDownloaded: { isDownloaded: false },
        corrupt: { text: file.text.slice(0, -9) },
        newerVersion: { text: '{"version":2,"records":{}}' },
      };
      Object.assign(file, changesByReason[skipReason]);
    },
  };
}

async function pullAndPush(syncStore, visits) {
  await syncStore.pullVisits();
  await syncStore.pushVisits(visits);
}

test("the adapter uses iCloud's hidden app data scope", () => {
  createICloudAccount();

  expect(CloudStorage).toHaveBeenLastCalledWith("icloud", { scope: "app_data" });
});

describe.each([
  ["the fake", createFakeAccount],
  ["the iCloud adapter", createICloudAccount],
])("%s", (_name, createAccount) => {
  let account;
  let phone;
  let tablet;

  beforeEach(() => {
    account = createAccount();
    ({ phone, tablet } = account);
  });

  test("is on when signed in", async () => {
    expect(await phone.getStatus()).toBe("on");
  });

  test("is unavailable when signed out", async () => {
    account.signOut();

    expect(await phone.getStatus()).toBe("unavailable");
  });

  test.each(["pullVisits", "pushVisits", "removeOtherFiles"])("%s rejects when signed out", async (methodName) => {
    account.signOut();

    await expect(phone[methodName]([])).rejects.toThrow();
  });

  test("pulls nothing from a new account", async () => {
    expect(await phone.pullVisits()).toMatchObject({ visits: [], skipReasons: [] });
  });

  test("pulls the visits of every installation, its own included", async () => {
    await pullAndPush(phone, [toledoVisit]);
    await pullAndPush(tablet, [madridVisit]);

    expect(await phone.pullVisits()).toMatchObject({ visits: [toledoVisit, madridVisit], skipReasons: [] });
  });

  test("reports which visits its own file holds", async () => {
    await pullAndPush(phone, [toledoVisit]);
    await pullAndPush(tablet, [madridVisit]);

    expect((await phone.pullVisits()).ownVisits).toEqual([toledoVisit]);
  });

  test("ownVisits are the same objects as in visits", async () => {
    await pullAndPush(phone, [toledoVisit]);

    const { visits, ownVisits } = await phone.pullVisits();

    expect(visits).toContain(ownVisits[0]);
  });

  test("a push replaces that installation's previous push", async () => {
    await pullAndPush(phone, [toledoVisit]);
    await tablet.pullVisits();

    await pullAndPush(phone, [madridVisit]);

    expect((await tablet.pullVisits()).visits).toEqual([madridVisit]);
  });

  test.each(["notDownloaded", "corrupt", "newerVersion"])(
    "reports a %s file and pulls the others",
    async (skipReason) => {
      await pullAndPush(phone, [toledoVisit]);
      await pullAndPush(tablet, [madridVisit]);

      account.makeUnreadable("tablet", skipReason);

      expect(await phone.pullVisits()).toMatchObject({ visits: [toledoVisit], skipReasons: [skipReason] });
    },
  );

  test("refuses to push over its own file before that is downloaded", async () => {
    await pullAndPush(phone, [toledoVisit]);

    account.makeUnreadable("phone", "notDownloaded");

    await expect(pullAndPush(phone, [madridVisit])).rejects.toThrow("phone");
  });

  test.each(["corrupt", "newerVersion"])("pushes to a new file when its own is %s", async (skipReason) => {
    await pullAndPush(phone, [toledoVisit]);
    account.makeUnreadable("phone", skipReason);

    await pullAndPush(phone, [madridVisit]);
    await pullAndPush(phone, [madridVisit]);

    expect(await tablet.pullVisits()).toMatchObject({ visits: [madridVisit], skipReasons: [skipReason] });
  });

  test("removeOtherFiles leaves only its own file", async () => {
    await pullAndPush(tablet, [madridVisit]);
    await pullAndPush(phone, [toledoVisit]);

    expect(await phone.removeOtherFiles()).toEqual({ remainingCount: 0 });
    expect((await tablet.pullVisits()).visits).toEqual([toledoVisit]);
  });

  test.each([
    ["removes", "corrupt", []],
    ["keeps", "notDownloaded", ["notDownloaded"]],
    ["keeps", "newerVersion", ["newerVersion"]],
  ])("removeOtherFiles %s a %s file", async (_verb, skipReason, expectedReasons) => {
    await pullAndPush(tablet, [madridVisit]);
    account.makeUnreadable("tablet", skipReason);
    await pullAndPush(phone, [toledoVisit]);

    expect(await phone.removeOtherFiles()).toEqual({ remainingCount: expectedReasons.length });
    expect((await phone.pullVisits()).skipReasons).toEqual(expectedReasons);
  });
});
