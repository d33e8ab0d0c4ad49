import { createWidget } from "expo-widgets";
import { darkTheme, lightTheme } from "../../components/theme";
import { ProgressWidget } from "./ProgressWidget";

// Must equal the widget's `name` in app.config.js.
const WIDGET_NAME = "ProgressWidget";

function getWidgetColors({ colors: { surface, text, textMuted, primary } }) {
  return { surface, text, textMuted, primary };
}

export function createWidgetAdapter() {
  const widget = createWidget(WIDGET_NAME, ProgressWidget);
  return {
    /** Sends both themes, because the appearance can change while the app is not running. */
    async updateSnapshot(snapshot) {
      widget.updateSnapshot({
        ...snapshot,
        lightColors: getWidgetColors(lightTheme),
        darkColors: getWidgetColors(darkTheme),
      });
    },
  };
}
