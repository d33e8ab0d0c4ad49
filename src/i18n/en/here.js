export const here = {
  found: "You are in {{name}}",
  mark: "Mark as visited",
  locating: {
    title: "Finding you…",
    message: "Your location is checked on this device and is never saved.",
  },
  approximate: {
    title: "Which one are you in?",
    message: "Your location could be off by {{distance}}.",
    showMore: "Show {{count, integer}} more",
    preciseLocationOff: "Turn on Precise Location for Lindes to get an exact answer.",
  },
  denied: {
    title: "Location access is off",
    message:
      "Lindes needs your location to tell which municipality you are in, and never saves it. You can still mark any municipality by long-pressing it on the map.",
  },
  servicesOff: {
    title: "Location Services are off",
    message: "Turn them on in Settings, under Privacy & Security, then come back to Lindes.",
  },
  timeout: {
    title: "No GPS signal yet",
    message: "Finding you is taking too long. Try again outdoors or near a window.",
  },
  failed: {
    title: "Couldn’t find you",
    message: "This device couldn’t work out its location. Try again in a moment.",
  },
  outside: {
    title: "Not inside a Spanish municipality",
    message: "You seem to be abroad or out at sea.",
  },
  nearby: {
    title: "Nearest still to visit",
    distance: "{{distance}} away",
  },
};
