module.exports = {
  name: "Lindes",
  slug: "lindes-dev",
  platforms: ["ios", "web"],
  userInterfaceStyle: "automatic",
  web: { favicon: require.resolve("../assets/icon.png") },
};
