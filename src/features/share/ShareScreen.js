import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppButton } from "../../../components/AppButton";
import { BottomActionBar } from "../../../components/BottomActionBar";
import { ChipSelector } from "../../../components/ChipSelector";
import { Notice } from "../../../components/Notice";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { darkTheme, lightTheme, spacing, useAppTheme } from "../../../components/theme";
import { useContentStyle } from "../../../components/useContentStyle";
import { IMAGE_ASPECT_RATIO } from "./ShareImage";
import { SharePreview } from "./SharePreview";
import { useShareImage } from "./useShareImage";
import { useShareScopes } from "./useShareScopes";

const IMAGE_THEMES = { light: lightTheme, dark: darkTheme };
const TWO_COLUMN_WIDTH = 1000;
const MIN_PREVIEW_WIDTH = 240;
// The header with the action bar, and the two controls, each with their spacing.
const BARS_HEIGHT = 148;
const CONTROLS_HEIGHT = 112;

/** Sizes the preview so that it and the controls fit without scrolling at the default text size. */
function useShareLayout({ hasScopeChoice }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasTwoColumns = hasScopeChoice && width >= TWO_COLUMN_WIDTH && width > height;
  const maxWidth = hasTwoColumns ? TWO_COLUMN_WIDTH : undefined;
  const availableWidth = width - 2 * useContentStyle({ maxWidth }).paddingHorizontal;
  const availableHeight = height - insets.top - insets.bottom - BARS_HEIGHT - (hasTwoColumns ? 0 : CONTROLS_HEIGHT);
  const previewWidth = Math.min(availableWidth, Math.max(MIN_PREVIEW_WIDTH, availableHeight * IMAGE_ASPECT_RATIO));
  return { hasTwoColumns, maxWidth, previewWidth };
}

export function ShareScreen({ route }) {
  const initialProvinceCode = route.params?.provinceCode ?? null;
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const { imageRef, status, shareImage } = useShareImage();
  const scopes = useShareScopes(initialProvinceCode);
  const hasScopeChoice = scopes.length > 1;
  const { hasTwoColumns, maxWidth, previewWidth } = useShareLayout({ hasScopeChoice });
  const [provinceCode, setProvinceCode] = useState(initialProvinceCode);
  const [chosenThemeName, setChosenThemeName] = useState(null);
  const themeName = chosenThemeName ?? (dark ? "dark" : "light");
  const scope = scopes.find((candidate) => candidate.provinceCode === provinceCode) ?? scopes[0];

  return (
    <>
      <ScreenScrollView maxWidth={maxWidth} contentContainerStyle={[styles.content, hasTwoColumns && styles.columns]}>
        <SharePreview
          imageRef={imageRef}
          scope={scope}
          imageColors={IMAGE_THEMES[themeName].colors}
          width={previewWidth}
        />
        <View style={[styles.controls, hasTwoColumns && styles.controlColumn]}>
          <SegmentedControl
            options={Object.keys(IMAGE_THEMES).map((value) => ({ value, label: t(`share.${value}`) }))}
            value={themeName}
            onChange={setChosenThemeName}
          />
          {hasScopeChoice && (
            <ChipSelector
              options={scopes.map((option) => ({ value: option.provinceCode, label: option.name }))}
              value={scope.provinceCode}
              onChange={setProvinceCode}
              isWrapped={hasTwoColumns}
            />
          )}
        </View>
      </ScreenScrollView>
      <BottomActionBar>
        {status === "failed" && <Notice tone="danger" icon="alert-circle-outline" message={t("share.failed")} />}
        <AppButton
          icon="export-variant"
          label={t(status === "busy" ? "share.rendering" : "share.shareImage")}
          isBusy={status === "busy"}
          onPress={shareImage}
        />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  columns: { flexDirection: "row", gap: spacing.xl },
  controls: { gap: spacing.sm },
  controlColumn: { flex: 1 },
});
