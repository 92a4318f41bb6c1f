/** Packages that publish untranspiled code, by name prefix. */
const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@rnmapbox",
  "@shopify/flash-list",
  "nativewind",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/jest.setup.js"],
    moduleNameMapper: { "\\.css$": "<rootDir>/jest.emptyModule.js" },
    // NativeWind's preset is left out, because only Metro compiles class names.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          configFile: false,
          presets: ["babel-preset-expo"],
          caller: { name: "metro", bundler: "metro", platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
