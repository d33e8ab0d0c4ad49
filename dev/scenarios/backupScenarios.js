import { serializeBackup } from "../../src/features/backup/serializeBackup";
import { buildErasedVisit, buildRescannedVisit } from "../deletedVisits";
import { buildCollectorVisits, buildVisit } from "../sampleVisits";

const EXPORTED_AT = "2026-09-20T17:45:00.000Z";
const BACKUP_FILE_NAME = "lindes-2026-09-20.json";
// Reading a file is slow in a development bundle.
const FIND_OPTIONS = { timeout: 20_000 };

const SAMPLE_CSV = `Pueblos visitados

Municipio;Provincia;Fecha;Nota;Km
Albarracín;Teruel;3/4/2021;Murallas al atardecer;280
Mieres;;2019;Sidra en Requejo;440
Coruña, A;;1998;;590
Besalú;Girona;julio 2024;El puente, temprano y sin nadie;720
Cudillero;Asturias;17/8/2022;;490
Setenil de las Bodegas;Cádiz;18/8/2022;Comida bajo la roca;540
Albarracín;Teruel;2023;Con nieve;280
Toledo;Toledo;30/5/2024;Corpus;72
Patones;Madrid;2/3/2019;Casas de pizarra;65
El Molar;;;;42
Laguardia;La Rioja;10/2020;;350
Bulnes;Asturias;9/8/2018;;480
Ronda;Málaga;verano de 2015;;550
Olite;Navarra;12/10/2062;;370
Trujillo;Cáceres;1/5/2017;;255
Cadaqués;Girona;11/7/2024;;770
`;

function buildBackupFile(visits) {
  const records = Object.fromEntries(visits.map((visit) => [visit.municipalityCode, visit]));
  return { name: BACKUP_FILE_NAME, content: serializeBackup(records, new Date(EXPORTED_AT)) };
}

/** A collector's visits without the last 40, with two later edits and three unknown codes. */
function buildEditedBackupFile(dataset) {
  const [first, second, ...otherVisits] = buildCollectorVisits(dataset).slice(0, -40);
  const editVisit = ({ municipalityCode, date }, fields) =>
    buildVisit({ municipalityCode, date, updatedAt: EXPORTED_AT, ...fields });
  return buildBackupFile([
    editVisit(first, { note: "Market day.", photoCount: 2 }),
    editVisit(second, { date: "2009-08-14" }),
    ...otherVisits,
    ...["99001", "99002", "99003"].map((municipalityCode) => buildVisit({ municipalityCode })),
  ]);
}

function buildCollectorState({ dataset }) {
  return { visits: buildCollectorVisits(dataset).filter((_, index) => index % 12 !== 11) };
}

/** Picks the file that buildFile(dataset) returns in Settings, then presses the texts of textKeys in order. */
function createImportScenario({ storedState, buildFile, actionKey = "importJson" }, ...textKeys) {
  return {
    storedState,
    routes: [{ name: "Settings" }],
    async play({ screen, user, t, services }) {
      services.files.setPickedFile(buildFile(services.dataset));
      await user.click(await screen.findByText(t(`backup.actions.${actionKey}`)));
      for (const textKey of textKeys) {
        await user.click(await screen.findByText(t(`backup.${textKey}`), {}, FIND_OPTIONS));
      }
      services.files.setPickedFile(null);
    },
  };
}

const editedBackup = { storedState: buildCollectorState, buildFile: buildEditedBackupFile };
const backupAfterDeletion = {
  storedState: ({ dataset }) => ({
    visits: buildCollectorVisits(dataset).map(buildErasedVisit),
  }),
  buildFile: (dataset) => buildBackupFile(buildCollectorVisits(dataset)),
};
const backupAfterRescan = {
  storedState: ({ dataset }) => ({ visits: buildCollectorVisits(dataset).map(buildRescannedVisit) }),
  buildFile: backupAfterDeletion.buildFile,
};
const identicalBackup = {
  storedState: ({ dataset }) => ({ visits: buildCollectorVisits(dataset) }),
  buildFile: backupAfterDeletion.buildFile,
};
const spreadsheet = {
  storedState: () => ({
    visits: [
      buildVisit({ municipalityCode: "45168", date: null }),
      buildVisit({ municipalityCode: "28107", note: "Lunch by the old washhouse." }),
    ],
  }),
  buildFile: () => ({ name: "pueblos.csv", content: SAMPLE_CSV }),
  actionKey: "importCsv",
};

export const backupScenarios = {
  "import-merge": createImportScenario(editedBackup),
  "import-merge-changes": createImportScenario(editedBackup, "groups.changed"),
  "import-merge-deleted": createImportScenario(backupAfterDeletion),
  "import-merge-rescanned": createImportScenario(backupAfterRescan),
  "import-merge-identical": createImportScenario(identicalBackup),
  "import-replace": createImportScenario(editedBackup, "json.replace"),
  "import-replace-dialog": createImportScenario(editedBackup, "json.replace", "json.replaceAction"),
  "import-result": createImportScenario(editedBackup, "json.mergeAction"),
  "import-error": createImportScenario({ buildFile: () => ({ name: BACKUP_FILE_NAME, content: '{"version":1,"vi' }) }),
  "import-csv-ambiguous": createImportScenario(spreadsheet),
  "import-csv-new": createImportScenario(spreadsheet, "groups.new"),
  "import-csv-visited": createImportScenario(spreadsheet, "groups.existing"),
  "import-csv-rejected": createImportScenario(spreadsheet, "groups.rejected"),
  "import-csv-unread-ticks": createImportScenario({
    ...spreadsheet,
    buildFile: () => ({ name: "pueblos.csv", content: "Municipio;Ruta\nAlbarracín;sí\nCudillero;no\nRonda;sí\n" }),
  }),
  "import-csv-error": createImportScenario({
    ...spreadsheet,
    buildFile: () => ({ name: "towns.csv", content: "Town,Date\nToledo,4/3/2021\nCuenca,8/15/2019\n" }),
  }),
};
