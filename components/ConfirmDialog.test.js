import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { PaperProvider } from "react-native-paper";
import { createI18n } from "../src/i18n/createI18n";
import { ConfirmDialog } from "./ConfirmDialog";
import { DialogHost } from "./DialogHost";
import { lightTheme } from "./theme";

test("a busy dialog ignores VoiceOver's escape gesture", async () => {
  const onCancel = jest.fn();
  render(
    <I18nextProvider i18n={createI18n("en")}>
      <PaperProvider theme={lightTheme}>
        <DialogHost>
          <ConfirmDialog isVisible isBusy title="Delete?" confirmLabel="Delete" onCancel={onCancel} />
        </DialogHost>
      </PaperProvider>
    </I18nextProvider>,
  );

  fireEvent(await screen.findByTestId("modal"), "accessibilityEscape");

  expect(onCancel).not.toHaveBeenCalled();
});
