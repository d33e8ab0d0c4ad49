import { once } from "node:events";
import { createServer } from "node:http";
import { createWikipediaAdapter } from "../../src/services/createWikipediaAdapter";

const START_TIME = Date.parse("2026-10-12T10:00:00Z");
const THUMBNAIL_DIRECTORY = "https://images.example/wikipedia/commons/thumb/a/ab/Toledo.jpg";
const ARTICLE = {
  type: "standard",
  title: "Toledo",
  extract: "Toledo se alza sobre un meandro del Tajo.",
  thumbnail: { source: `${THUMBNAIL_DIRECTORY}/330px-Toledo.jpg?utm_source=api`, width: 330, height: 220 },
  originalimage: { source: "https://images.example/wikipedia/commons/a/ab/Toledo.jpg", width: 3000, height: 2000 },
  content_urls: { desktop: { page: "https://articles.example/wiki/Toledo" } },
};

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Starts a loopback server and returns an adapter whose endpoint is that server. */
async function startServer(handleRequest, adapterOptions = {}) {
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  let nowMs = START_TIME;
  const wikipedia = createWikipediaAdapter({
    appInfo: { name: "Lindes", version: "1.2.3", contact: null },
    clock: { getNow: () => new Date(nowMs) },
    ...adapterOptions,
    endpointUrl: `http://127.0.0.1:${server.address().port}/summary`,
  });
  return { wikipedia, requests, advanceClock: (durationMs) => (nowMs += durationMs) };
}

function createJsonHandler(body, { status = 200, headers = {} } = {}) {
  return (request, response) => response.writeHead(status, headers).end(JSON.stringify(body));
}

describe("request", () => {
  test("encodes the title with underscores and percent escapes", async () => {
    const { wikipedia, requests } = await startServer(createJsonHandler(ARTICLE));

    await wikipedia.fetchSummary("Aoiz/Agoitz de Cádiz");

    expect(requests[0].url).toBe("/summary/Aoiz%2FAgoitz_de_C%C3%A1diz");
  });

  test.each([
    [null, "Lindes/1.2.3"],
    ["team@example.org", "Lindes/1.2.3 (team@example.org)"],
  ])("with contact %p sends User-Agent %p", async (contact, expectedUserAgent) => {
    const appInfo = { name: "Lindes", version: "1.2.3", contact };
    const { wikipedia, requests } = await startServer(createJsonHandler(ARTICLE), { appInfo });

    await wikipedia.fetchSummary("Toledo");

    expect(requests[0].headers["user-agent"]).toBe(expectedUserAgent);
  });

  test("follows a redirect", async () => {
    const handlersByUrl = {
      "/summary/Toletum": createJsonHandler({}, { status: 302, headers: { Location: "Toledo" } }),
      "/summary/Toledo": createJsonHandler(ARTICLE),
    };
    const { wikipedia } = await startServer((request, response) => handlersByUrl[request.url](request, response));

    expect(await wikipedia.fetchSummary("Toletum")).toMatchObject({ extract: ARTICLE.extract });
  });
});

describe("article", () => {
  test("resolves to the extract, a 960 px thumbnail and the page URL", async () => {
    const { wikipedia } = await startServer(createJsonHandler(ARTICLE));

    expect(await wikipedia.fetchSummary("Toledo")).toEqual({
      extract: ARTICLE.extract,
      thumbnailUrl: `${THUMBNAIL_DIRECTORY}/960px-Toledo.jpg?utm_source=api`,
      pageUrl: "https://articles.example/wiki/Toledo",
    });
  });

  test.each([
    [960, 500],
    [500, 330],
  ])("with an original of %i px selects the %i px thumbnail", async (width, expectedWidth) => {
    const body = { ...ARTICLE, originalimage: { ...ARTICLE.originalimage, width } };
    const { wikipedia } = await startServer(createJsonHandler(body));

    expect((await wikipedia.fetchSummary("Toledo")).thumbnailUrl).toContain(`/${expectedWidth}px-`);
  });

  test("without an image has a null thumbnailUrl", async () => {
    const { thumbnail, originalimage, ...body } = ARTICLE;
    const { wikipedia } = await startServer(createJsonHandler(body));

    expect((await wikipedia.fetchSummary("Toledo")).thumbnailUrl).toBeNull();
  });

  test.each([
    ["status 404", createJsonHandler({ title: "Internal error" }, { status: 404 })],
    ["a disambiguation page", createJsonHandler({ ...ARTICLE, type: "disambiguation" })],
    ["an empty extract", createJsonHandler({ ...ARTICLE, extract: "" })],
  ])("is null for %s", async (description, handleRequest) => {
    const { wikipedia } = await startServer(handleRequest);

    expect(await wikipedia.fetchSummary("Toledo")).toBeNull();
  });
});

describe("failure", () => {
  test.each([403, 429, 503])("rejects on status %i", async (status) => {
    const { wikipedia } = await startServer(createJsonHandler({}, { status }));

    await expect(wikipedia.fetchSummary("Toledo")).rejects.toThrow(`status ${status}`);
  });

  test.each([
    ["headers", () => {}],
    ["body", (request, response) => response.writeHead(200).write('{"type":')],
  ])("times out while waiting for the %s", async (description, handleRequest) => {
    const { wikipedia } = await startServer(handleRequest, { timeoutMs: 100 });

    await expect(wikipedia.fetchSummary("Toledo")).rejects.toMatchObject({ name: "TimeoutError" });
  });

  test("rejects when the connection drops", async () => {
    const { wikipedia } = await startServer((request) => request.socket.destroy());

    await expect(wikipedia.fetchSummary("Toledo")).rejects.toThrow("fetch failed");
  });

  test("rejects a body that is not JSON", async () => {
    const { wikipedia } = await startServer((request, response) => response.end("<html>Sign in to Wi-Fi</html>"));

    await expect(wikipedia.fetchSummary("Toledo")).rejects.toMatchObject({ name: "SyntaxError" });
  });

  test.each([
    ["null", null],
    ["an unrelated object", { message: "ok" }],
    ["an article with a numeric extract", { ...ARTICLE, extract: 7 }],
    ["an article without a page URL", { ...ARTICLE, content_urls: undefined }],
    ["an article whose page URL is not HTTPS", { ...ARTICLE, content_urls: { desktop: { page: "tel:900000000" } } }],
  ])("rejects a body that is %s", async (description, body) => {
    const { wikipedia } = await startServer(createJsonHandler(body));

    await expect(wikipedia.fetchSummary("Toledo")).rejects.toMatchObject({ name: "ValidationError" });
  });
});

describe.each([
  ["in seconds", { "Retry-After": "30" }, 30_000],
  ["as a date", { "Retry-After": new Date(START_TIME + 60_000).toUTCString() }, 60_000],
  ["absent", {}, 5_000],
])("status 429 with Retry-After %s", (description, headers, retryDelayMs) => {
  async function retryAfterDelay(delayMs) {
    const { wikipedia, requests, advanceClock } = await startServer(createJsonHandler({}, { status: 429, headers }));
    await expect(wikipedia.fetchSummary("Toledo")).rejects.toThrow();
    advanceClock(delayMs);
    await expect(wikipedia.fetchSummary("Cuenca")).rejects.toThrow();
    return requests;
  }

  test("sends no request during the delay", async () => {
    expect(await retryAfterDelay(retryDelayMs - 1)).toHaveLength(1);
  });

  test("sends a request after the delay", async () => {
    expect(await retryAfterDelay(retryDelayMs)).toHaveLength(2);
  });
});
