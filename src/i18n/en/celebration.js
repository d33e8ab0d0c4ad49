export const celebration = {
  badge: {
    province: "Province complete",
    autonomousCity: "Autonomous city complete",
    territories: "Territories complete",
    provinces: "Provinces complete",
  },
  title: {
    provinces: "{{count, integer}} provinces at once",
    territories: "{{count, integer}} territories at once",
  },
  message_one: "One visit was all it took.",
  message_other: "{{count, integer}} of {{count, integer}}. You’ve been to every one.",
  moreProvinces: "{{names}} and {{count, integer}} more",
  share: "Share the map",
  dismiss: "Not now",
};
