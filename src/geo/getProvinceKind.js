const KINDS_BY_CODE = { 51: "autonomousCity", 52: "autonomousCity", 54: "territories" };

/** The dataset lists Ceuta, Melilla and the other territories as provinces. Text for the user must not. */
export function getProvinceKind(provinceCode) {
  return KINDS_BY_CODE[provinceCode] ?? "province";
}
