import { Gauge, HStack, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  tint,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its arguments and the
 * exports of @expo/ui: no module constant, and no syntax that compiles to a Babel helper, such as spread.
 * `props` is empty when WidgetKit draws the placeholder.
 */
export const ProgressWidget = (props, environment) => {
  "widget";

  const APP_NAME = "Lindes";
  const { fraction = 0, countText = "–", percentageText = "–", totalText = "–", summaryText = APP_NAME } = props;
  const { widgetFamily, widgetRenderingMode, colorScheme } = environment;

  // iOS recolours a widget on the Lock Screen and on a tinted Home Screen, which needs system colours.
  const systemColors = { surface: "clear", text: "primary", textMuted: "secondary", primary: "primary" };
  const themeColors = colorScheme === "dark" ? props.darkColors : props.lightColors;
  const colors = widgetRenderingMode === "fullColor" && themeColors ? themeColors : systemColors;

  function renderText(text, size, weight, color) {
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          monospacedDigit(),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      >
        {text}
      </Text>
    );
  }

  // A Gauge drops its children in a widget, so the label is stacked on it.
  function renderRing(label) {
    return (
      <ZStack>
        <Gauge value={fraction} modifiers={[gaugeStyle("circularCapacity"), tint(colors.primary)]} />
        <VStack spacing={0} modifiers={[frame({ width: 40 })]}>
          {label}
          {renderText(percentageText, label ? 10 : 12, "bold", colors.text)}
        </VStack>
      </ZStack>
    );
  }

  function renderContent() {
    switch (widgetFamily) {
      case "accessoryInline":
        return <Text>{[APP_NAME, countText, percentageText].join(" · ")}</Text>;
      case "accessoryCircular":
        return renderRing(renderText(countText, 14, "heavy", colors.text));
      case "accessoryRectangular":
        return (
          <HStack spacing={8}>
            {renderRing()}
            <VStack alignment="leading" spacing={0}>
              {renderText(APP_NAME, 13, "bold", colors.textMuted)}
              {renderText(countText, 26, "heavy", colors.text)}
            </VStack>
            <Spacer minLength={0} />
          </HStack>
        );
      default:
        return (
          <VStack alignment="leading" spacing={0}>
            <HStack alignment="top" spacing={0}>
              {renderText(APP_NAME, 15, "heavy", colors.primary)}
              <Spacer minLength={0} />
              {renderRing()}
            </HStack>
            <Spacer minLength={0} />
            {renderText(countText, 34, "heavy", colors.text)}
            {renderText(totalText, 12, "medium", colors.textMuted)}
          </VStack>
        );
    }
  }

  return (
    <ZStack
      modifiers={[
        accessibilityElement("ignore"),
        accessibilityLabel(summaryText),
        containerBackground(colors.surface, "widget"),
        widgetURL("lindes://map"),
      ]}
    >
      {renderContent()}
    </ZStack>
  );
};
