/** Returns the colours and stroke width of a dot from getDots. */
export function getDotStyle({ code, provinceCode }, { dataset, visitedCodesByProvince, selectedCode, colors }) {
  const isVisited = visitedCodesByProvince[provinceCode]?.includes(code);
  const isSelected = code === selectedCode;
  return {
    fill: isVisited ? dataset.getProvince(provinceCode).colorHex : colors.landFill,
    stroke: isSelected ? colors.primary : colors.borderStroke,
    strokeWidth: isSelected ? 3 : 0.6,
  };
}
