import { screen } from "@testing-library/react-native";
import { StaticMap } from "../../components/maps/StaticMap";
import { PhotoThumbnail } from "../../components/media/PhotoThumbnail";
import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { renderApp } from "../helpers/renderApp";
import { unmarkInDetail } from "../helpers/unmarkInDetail";

const PHOTO_PATHS = ["photos/first.jpg", "photos/second.jpg"];
const VISITS = [
  buildVisit({
    municipalityCode: "28107",
    date: "2024-03-01",
    note: "Slate houses.\nLunch by the washhouse.",
    photos: PHOTO_PATHS.map((thumbPath) => buildPhoto({ thumbPath })),
  }),
  buildVisit({ municipalityCode: "29084", date: "1998" }),
  buildVisit({ municipalityCode: "44009", date: null }),
];

function renderTimeline(options) {
  return renderApp({ storedState: { visits: VISITS }, routes: [{ name: "Timeline" }], ...options });
}

test("Stats leads to the Timeline, which groups the visits by month, newest first", async () => {
  const { user } = await renderTimeline({ routes: [{ name: "Stats" }] });

  await user.press(screen.getByRole("button", { name: "Timeline" }));

  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(headings).toEqual(["March 2024", "1998", "No date"]);
});

test("a row shows the start of the note as one paragraph", async () => {
  await renderTimeline();

  expect(screen.getByText(/^Slate houses/).props).toMatchObject({
    children: "Slate houses. Lunch by the washhouse.",
    numberOfLines: 2,
  });
});

test("a row shows the first photo", async () => {
  const { services } = await renderTimeline();

  const thumbnail = screen.getByRole("button", { name: /Patones/ }).findByType(PhotoThumbnail);
  expect(thumbnail.props.uri).toBe(services.photoFiles.findCopyUri(PHOTO_PATHS[0]));
});

test("a row opens Detail", async () => {
  const { user } = await renderTimeline();

  await user.press(screen.getByRole("button", { name: /Ronda/ }));

  expect(await screen.findByRole("heading", { name: "Ronda" })).toBeOnTheScreen();
});

test("choosing a year hides the other visits", async () => {
  const { user } = await renderTimeline();

  await user.press(screen.getByRole("button", { name: "1998" }));

  expect(screen.getByText("Ronda")).toBeOnTheScreen();
  expect(screen.queryByText("Patones")).toBeNull();
});

test("unmarking the last visit of the chosen year returns to all years", async () => {
  const { user } = await renderTimeline();
  await user.press(screen.getByRole("button", { name: "1998" }));

  await user.press(screen.getByRole("button", { name: /Ronda/ }));
  await unmarkInDetail(user);

  expect(await screen.findByRole("button", { name: "All years" })).toBeSelected();
  expect(screen.getByText("Patones")).toBeOnTheScreen();
});

test("on an iPad, the map beside the list fills only the chosen year", async () => {
  const { user } = await renderTimeline({ window: { width: 1180, height: 820, scale: 2 } });

  await user.press(screen.getByRole("button", { name: "1998" }));

  expect(screen.UNSAFE_getByType(StaticMap).props.visitedCodesByProvince).toEqual({ 29: ["29084"] });
});

test("with no visits, the Timeline says what will appear", async () => {
  await renderApp({ routes: [{ name: "Timeline" }] });

  expect(screen.getByRole("heading", { name: "No visits yet" })).toBeOnTheScreen();
});
