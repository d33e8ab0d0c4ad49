import { getImageFilePageUrl } from "./getImageFilePageUrl";

test.each([
  [
    "https://upload.wikimedia.org/wikipedia/commons/thumb/a/ab/Alc%C3%A1zar.jpg/330px-Alc%C3%A1zar.jpg",
    "https://commons.wikimedia.org/wiki/File:Alc%C3%A1zar.jpg",
  ],
  [
    "https://thumb.wikimedia.org/wikipedia/commons/thumb/0/0f/Bandera.svg/langes-330px-Bandera.svg.png?utm_source=api",
    "https://commons.wikimedia.org/wiki/File:Bandera.svg",
  ],
  [
    "https://upload.wikimedia.org/wikipedia/commons/a/ab/Plaza.jpg?utm_source=api",
    "https://commons.wikimedia.org/wiki/File:Plaza.jpg",
  ],
  ["https://upload.wikimedia.org/wikipedia/es/a/ab/Plaza.jpg", "https://es.wikipedia.org/wiki/File:Plaza.jpg"],
  ["https://images.example/Plaza.jpg", null],
])("maps %s to %p", (imageUrl, expectedUrl) => {
  expect(getImageFilePageUrl(imageUrl)).toBe(expectedUrl);
});
