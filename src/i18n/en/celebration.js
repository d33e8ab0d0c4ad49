export const celebration = {
  badge_one: "Province complete",
  badge_other: "Provinces complete",
  provinces: "{{count, integer}} provinces at once",
  message_one: "One visit was all it took.",
  message_other: "{{count, integer}} of {{count, integer}}. You’ve been to every one.",
  moreProvinces: "{{names}} and {{count, integer}} more",
  share: "Share the map",
  dismiss: "Not now",
};
