import { screen } from "@testing-library/react-native";
import { SUMMARY_MAX_AGE_MS } from "../../src/redux/wikipediaApi";
import { fireImageError } from "../helpers/imageEvents";
import { renderDetail } from "../helpers/renderDetail";

const FETCHED_EXTRACT = /^Patones ocupa un rincón/;
const NO_ARTICLE_MESSAGE = "There is no article about this place.";
const IMAGE_LABEL = "Picture from the article about Patones";
const CACHED_SUMMARY = {
  extract: "Un pueblo de pizarra.",
  thumbnailUrl: null,
  pageUrl: "https://es.wikipedia.org/wiki/Patones",
  fetchedAt: "2026-09-20T12:00:00.000Z",
};

function advanceClock({ clock }, durationMs) {
  clock.setNow(clock.getNow().getTime() + durationMs);
}

test("offline with no cached summary, the section reads Not available offline", async () => {
  await renderDetail({ wikipedia: { response: "offline" } });

  expect(await screen.findByText("Not available offline")).toBeOnTheScreen();
});

test.each([
  ["a fresh cache entry makes no request", SUMMARY_MAX_AGE_MS - 1, 1],
  ["an expired cache entry is requested again", SUMMARY_MAX_AGE_MS, 2],
  ["a cache entry stamped in the future is requested again", -SUMMARY_MAX_AGE_MS, 2],
])("%s", async (description, ageMs, expectedRequestCount) => {
  const { services, relaunchApp } = await renderDetail();
  advanceClock(services, ageMs);

  await relaunchApp();

  expect(screen.getByText(FETCHED_EXTRACT)).toBeOnTheScreen();
  expect(services.wikipedia.requestedTitles).toHaveLength(expectedRequestCount);
});

test("the image request carries the adapter's headers", async () => {
  await renderDetail({ visit: null });

  expect(screen.getByLabelText(IMAGE_LABEL).props.source).toMatchObject([{ headers: { "User-Agent": "Lindes/dev" } }]);
});

test("an image that fails to load is hidden, and the summary stays", async () => {
  await renderDetail({ visit: null });

  fireImageError(screen.getByLabelText(IMAGE_LABEL));

  expect(screen.queryByLabelText(IMAGE_LABEL)).toBeNull();
  expect(screen.getByText(FETCHED_EXTRACT)).toBeOnTheScreen();
});

test("offline with an expired cache entry, the message comes with the summary fetched earlier", async () => {
  const { services, relaunchApp } = await renderDetail();
  advanceClock(services, SUMMARY_MAX_AGE_MS);
  services.wikipedia.setResponse("offline");

  await relaunchApp();

  expect(await screen.findByText("Not available offline")).toBeOnTheScreen();
  expect(screen.getByText(FETCHED_EXTRACT)).toBeOnTheScreen();
});

test("Retry replaces the message with the summary", async () => {
  const { services, pressButton } = await renderDetail({ wikipedia: { response: "offline" } });
  services.wikipedia.setResponse("article");

  await pressButton("Retry");

  expect(screen.getByText(FETCHED_EXTRACT)).toBeOnTheScreen();
  expect(screen.queryByText("Not available offline")).toBeNull();
});

test("a pending request shows the loading state", async () => {
  await renderDetail({ wikipedia: { response: "pending" } });

  expect(screen.getByRole("progressbar", { name: "Loading the summary" })).toBeOnTheScreen();
});

test("a cached summary shows while the request is pending", async () => {
  await renderDetail({ cachedSummary: CACHED_SUMMARY, wikipedia: { response: "pending" } });

  expect(screen.getByText(CACHED_SUMMARY.extract)).toBeOnTheScreen();
});

test("a missing article replaces the cached summary with a message", async () => {
  await renderDetail({ cachedSummary: CACHED_SUMMARY, wikipedia: { response: "noArticle" } });

  expect(await screen.findByText(NO_ARTICLE_MESSAGE)).toBeOnTheScreen();
});

test("a territory has no article and makes no request", async () => {
  const { services } = await renderDetail({ municipalityCode: "54001" });

  expect(screen.getByText(NO_ARTICLE_MESSAGE)).toBeOnTheScreen();
  expect(services.wikipedia.requestedTitles).toEqual([]);
});

test("opening Detail and marking the municipality makes one request", async () => {
  const { services, pressButton } = await renderDetail({ visit: null });

  await pressButton("Mark as visited");

  expect(services.wikipedia.requestedTitles).toEqual(["Patones"]);
});

test.each([
  ["Read article", "https://es.wikipedia.org/wiki/Patones"],
  ["Image credit", "https://commons.wikimedia.org/wiki/File:Example.jpg"],
  ["CC BY-SA", "https://creativecommons.org/licenses/by-sa/4.0/"],
])("the %s link opens %s", async (name, expectedUrl) => {
  const { services, user } = await renderDetail();

  await user.press(await screen.findByRole("link", { name }));

  expect(services.links.openedUrls).toEqual([expectedUrl]);
});
