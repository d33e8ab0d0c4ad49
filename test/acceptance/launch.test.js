import { screen } from "@testing-library/react-native";
import { renderApp } from "../helpers/renderApp";

jest.mock("react-native-gifted-charts", () => {
  throw new Error("react-native-gifted-charts was loaded at launch");
});
jest.mock("papaparse", () => {
  throw new Error("papaparse was loaded at launch");
});

test("the Map opens without loading the libraries of other screens", async () => {
  await renderApp();

  expect(screen.getByRole("button", { name: "I am here" })).toBeOnTheScreen();
});
