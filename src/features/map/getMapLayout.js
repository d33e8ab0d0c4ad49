export const HEADER_HEIGHT = 64;
export const TOOLBAR_HEIGHT = 66;
export const CONTROL_GAP = 8;

const SCREEN_MARGIN = 12;
const COLUMN_WIDTH = 360;
const MIN_SIDE_PANEL_WINDOW_WIDTH = 700;
/** The height that an open panel leaves below the header, for the map or the "show all" button. */
const MIN_HEIGHT_ABOVE_PANEL = 120;

/**
 * Lays out the controls for a window. The header, hint and toolbar form one column: full width with a bottom sheet
 * in a narrow window, and on the right with a side panel in a wide one. `hintHeight` and `panelHeight` are 0 if hidden.
 *
 * The insets are the covered edges of the map: `homeInsets` leaves out the panel, so that opening it does not
 * redraw the country, and `contentInsets` includes it. A side panel covers the right edge only below `sidePanelTop`.
 */
export function getMapLayout({ size, safeAreaInsets, headerHeight, hintHeight, panelHeight }) {
  const hasSidePanel = size.width >= MIN_SIDE_PANEL_WINDOW_WIDTH;
  const column = {
    top: safeAreaInsets.top + CONTROL_GAP,
    right: safeAreaInsets.right + SCREEN_MARGIN,
    bottom: Math.max(safeAreaInsets.bottom, SCREEN_MARGIN),
    width: hasSidePanel ? COLUMN_WIDTH : size.width - safeAreaInsets.left - safeAreaInsets.right - 2 * SCREEN_MARGIN,
  };
  const toolbarInset = column.bottom + TOOLBAR_HEIGHT;
  const stackedInsets = {
    ...safeAreaInsets,
    top: column.top + headerHeight,
    bottom: hintHeight > 0 ? toolbarInset + CONTROL_GAP + hintHeight : toolbarInset,
  };
  const heightBelowHeader = size.height - stackedInsets.top - MIN_HEIGHT_ABOVE_PANEL;

  if (!hasSidePanel) {
    const sheetHeight = Math.min(panelHeight, heightBelowHeader);
    const contentInsets = sheetHeight > 0 ? { ...stackedInsets, bottom: sheetHeight } : stackedInsets;
    return { hasSidePanel, column, homeInsets: stackedInsets, contentInsets, maxPanelHeight: heightBelowHeader };
  }

  const sideInsets = { ...safeAreaInsets, right: column.right + COLUMN_WIDTH, bottom: column.bottom };
  const homeInsets = size.width > size.height ? sideInsets : stackedInsets;
  const sidePanelTop = size.height - toolbarInset - CONTROL_GAP - panelHeight;
  return {
    hasSidePanel,
    column,
    homeInsets,
    contentInsets: panelHeight > 0 ? { ...sideInsets, sidePanelTop } : homeInsets,
    maxPanelHeight: heightBelowHeader - toolbarInset,
  };
}
