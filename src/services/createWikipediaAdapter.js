import { number, object, string } from "yup";

const SUMMARY_ENDPOINT_URL = "https://es.wikipedia.org/api/rest_v1/page/summary";
const REQUEST_TIMEOUT_MS = 10_000;
const DEFAULT_RETRY_DELAY_MS = 5_000;

// Wikimedia serves thumbnails only at standard widths, and only below the width of the original.
const THUMBNAIL_WIDTHS = [960, 500];

const httpsUrlSchema = string()
  .required()
  .matches(/^https:\/\//);
const imageSchema = object({ source: httpsUrlSchema, width: number() }).nullable();
const pageSchema = object({ type: string().required() }).required();
const articleSchema = object({
  extract: string().required(),
  thumbnail: imageSchema,
  originalimage: imageSchema,
  content_urls: object({ desktop: object({ page: httpsUrlSchema }).required() }).required(),
});

function buildUserAgent({ name, version, contact }) {
  return contact ? `${name}/${version} (${contact})` : `${name}/${version}`;
}

/** Converts a Retry-After header, which holds seconds or an HTTP date, to epoch milliseconds. */
function parseRetryTime(retryAfter, nowMs) {
  const retryTime = /^\d+$/.test(retryAfter) ? nowMs + Number(retryAfter) * 1000 : Date.parse(retryAfter);
  return Number.isNaN(retryTime) ? nowMs + DEFAULT_RETRY_DELAY_MS : retryTime;
}

function selectThumbnailUrl({ thumbnail, originalimage }) {
  if (!thumbnail) {
    return null;
  }
  const width = THUMBNAIL_WIDTHS.find((standardWidth) => standardWidth < originalimage?.width);
  return width ? thumbnail.source.replace(/\/\d+px-(?=[^/]*$)/, `/${width}px-`) : thumbnail.source;
}

function parseSummary(body) {
  pageSchema.validateSync(body, { strict: true });
  // A disambiguation page also has status 200.
  if (body.type !== "standard" || !body.extract) {
    return null;
  }
  articleSchema.validateSync(body, { strict: true });
  return {
    extract: body.extract.trim(),
    thumbnailUrl: selectThumbnailUrl(body),
    pageUrl: body.content_urls.desktop.page,
  };
}

export function createWikipediaAdapter({
  appInfo,
  clock,
  endpointUrl = SUMMARY_ENDPOINT_URL,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const requestHeaders = { "User-Agent": buildUserAgent(appInfo) };
  let retryTime = 0;

  async function requestSummary(wikiTitle, signal) {
    const url = `${endpointUrl}/${encodeURIComponent(wikiTitle.replaceAll(" ", "_"))}`;
    const response = await fetch(url, { headers: requestHeaders, credentials: "omit", signal });
    if (response.status === 404) {
      return null;
    }
    if (response.status === 429) {
      retryTime = parseRetryTime(response.headers.get("Retry-After"), clock.getNow().getTime());
    }
    if (!response.ok) {
      throw new Error(`Summary request for wikiTitle "${wikiTitle}" failed with status ${response.status}`);
    }
    return parseSummary(await response.json());
  }

  /**
   * Resolves to { extract, thumbnailUrl, pageUrl }, or to null if wikiTitle has no article.
   * Rejects on a network failure, a timeout, an error status or a malformed body.
   */
  async function fetchSummary(wikiTitle) {
    if (clock.getNow().getTime() < retryTime) {
      throw new Error(`Summary request for wikiTitle "${wikiTitle}" is rate limited until retryTime ${retryTime}`);
    }
    return requestSummary(wikiTitle, AbortSignal.timeout(timeoutMs));
  }

  return { fetchSummary, requestHeaders };
}
