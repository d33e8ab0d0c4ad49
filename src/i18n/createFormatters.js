import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { getProvinceKind } from "../geo/getProvinceKind";
import { parseVisitDate } from "../visits/visitDate";
import { common as englishText } from "./en/common";
import { common as spanishText } from "./es/common";

const NO_BREAK_SPACE = "\u00a0";

const LANGUAGE_FORMATS = {
  en: { locale: enGB, text: englishText, percentSign: "%", monthPattern: "MMMM yyyy" },
  es: { locale: es, text: spanishText, percentSign: `${NO_BREAK_SPACE}%`, monthPattern: "MMMM 'de' yyyy" },
};

// Indexed by the number of hyphens in a visit date: YYYY, YYYY-MM, YYYY-MM-DD.
const VISIT_DATE_PATTERNS = ["yyyy", "MMM yyyy", "d MMM yyyy"];

/** Returns the number, date and name formatters of `language` ("en" or "es"). */
export function createFormatters(language) {
  const { locale, text, percentSign, monthPattern } = LANGUAGE_FORMATS[language];
  const integerFormat = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 0 });
  const decimalFormats = new Map();

  function formatInteger(value) {
    return integerFormat.format(value);
  }

  function formatDecimal(value, digitCount = 1) {
    if (!decimalFormats.has(digitCount)) {
      const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
      decimalFormats.set(digitCount, new Intl.NumberFormat(locale.code, options));
    }
    return decimalFormats.get(digitCount).format(value);
  }

  /** `percentage` is from 0 to 100. */
  function formatPercentage(percentage) {
    return `${formatDecimal(percentage)}${percentSign}`;
  }

  function formatDistance(meters) {
    const roundedMeters = Math.max(50, Math.round(meters / 50) * 50);
    if (roundedMeters < 1000) {
      return `${formatInteger(roundedMeters)}${NO_BREAK_SPACE}m`;
    }
    return `${formatDecimal(meters / 1000, roundedMeters < 10_000 ? 1 : 0)}${NO_BREAK_SPACE}km`;
  }

  function formatVisitDate(visitDate) {
    if (visitDate === null) {
      return text.unknownDate;
    }
    const pattern = VISIT_DATE_PATTERNS[visitDate.split("-").length - 1];
    return format(parseVisitDate(visitDate), pattern, { locale });
  }

  /** `month` is YYYY-MM. */
  function formatMonth(month) {
    return format(parseVisitDate(month), monthPattern, { locale });
  }

  function formatShortMonth(month) {
    return format(parseVisitDate(month), "MMM", { locale });
  }

  function formatDateTime(isoDateTime) {
    return format(new Date(isoDateTime), "d MMM yyyy, HH:mm", { locale });
  }

  function formatProvinceName(province) {
    return getProvinceKind(province.code) === "territories" ? text.otherTerritories : province.name;
  }

  return {
    formatInteger,
    formatDecimal,
    formatPercentage,
    formatDistance,
    formatVisitDate,
    formatMonth,
    formatShortMonth,
    formatDateTime,
    formatProvinceName,
  };
}
