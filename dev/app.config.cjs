const { expo } = require("@foyer/client/app.json");

const { name, slug, version, scheme, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ["web"],
  web: { bundler: "metro", output: "single", favicon: "../client/assets/favicon.png" },
};
