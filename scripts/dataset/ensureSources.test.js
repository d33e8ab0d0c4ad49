import { once } from "node:events";
import fs from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { createTemporaryDirectory } from "../../test/helpers/createTemporaryDirectory";
import { calculateSha256 } from "./calculateSha256";
import { ensureSources, MissingSourceError } from "./ensureSources";

const FILE_NAME = "islands.csv";
const CONTENT = "ine,display\n071,Formentera\n";

let server;
let handleRequest;
let options;

beforeEach(async () => {
  handleRequest = jest.fn((response) => response.end(CONTENT));
  server = createServer((_request, response) => handleRequest(response)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}/source`;
  options = {
    manifest: [{ fileName: FILE_NAME, url, sha256: calculateSha256(CONTENT), byteCount: CONTENT.length }],
    sourceDirectory: createTemporaryDirectory(),
    log: jest.fn(),
  };
});

afterEach(async () => {
  server.close();
  server.closeAllConnections();
  await once(server, "close");
});

const getFilePath = () => path.join(options.sourceDirectory, FILE_NAME);

test("downloads a missing file", async () => {
  await ensureSources(options);

  expect(fs.readFileSync(getFilePath(), "utf8")).toBe(CONTENT);
});

test("logs the progress of a download", async () => {
  await ensureSources(options);

  expect(options.log).toHaveBeenLastCalledWith("  islands.csv: 100%");
});

test("does not request a file that is present", async () => {
  fs.writeFileSync(getFilePath(), CONTENT);

  await ensureSources(options);

  expect(handleRequest).not.toHaveBeenCalled();
});

test("names a local file with a wrong checksum", async () => {
  fs.writeFileSync(getFilePath(), "edited");

  await expect(ensureSources(options)).rejects.toThrow("Wrong SHA-256 for islands.csv");
});

test("reports a missing file without a request when offline", async () => {
  await expect(ensureSources({ ...options, isOffline: true })).rejects.toThrow(MissingSourceError);

  expect(handleRequest).not.toHaveBeenCalled();
});

test.each([
  {
    description: "a wrong checksum",
    respond: (response) => response.end("other content"),
    expectedMessage: /Wrong SHA-256 for islands\.csv/,
  },
  {
    description: "an HTTP error",
    respond: (response) => response.writeHead(404).end(),
    expectedMessage: /islands\.csv is missing.*HTTP status 404/,
  },
  {
    description: "a dropped connection",
    respond: (response) => response.write("ine,", () => response.destroy()),
    expectedMessage: /islands\.csv is missing/,
  },
  {
    description: "a stalled response",
    respond: (response) => response.write("ine,"),
    idleTimeoutMs: 200,
    expectedMessage: /islands\.csv is missing.*no data for 200 ms/,
  },
])("names the file and writes nothing after $description", async ({ respond, idleTimeoutMs, expectedMessage }) => {
  handleRequest.mockImplementation(respond);

  await expect(ensureSources({ ...options, idleTimeoutMs })).rejects.toThrow(expectedMessage);

  expect(fs.readdirSync(options.sourceDirectory)).toEqual([]);
});
