import { render } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { BUTTON_HEIGHT, spacing } from "../components/theme";
import { AppToaster } from "./AppToaster";

jest.mock("sonner-native", () => ({ Toaster: jest.fn(() => null) }));

test("toasts clear a bottom action bar above the home indicator", () => {
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };

  render(
    <SafeAreaInsetsContext value={insets}>
      <AppToaster />
    </SafeAreaInsetsContext>,
  );

  expect(Toaster.mock.lastCall[0].offset).toBeGreaterThan(insets.bottom + BUTTON_HEIGHT + spacing.md);
});
