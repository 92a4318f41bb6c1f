import javascript from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"];

const DEV_AND_TEST = "^@foyer/(dev|test)\\b|^(\\.\\./)+(dev|test)/";
const CLIENT = "^@foyer/client\\b|^(\\.\\./)+client/";
const SERVER = "^@foyer/server\\b|^(\\.\\./)+server/";

function matchDirectories(...names) {
  return `^(\\.\\./)+(${names.join("|")})/`;
}

/** Forbids imports that match `patterns` in the source files under `directory`. */
function restrictImports(directory, patterns) {
  const message = `${directory} must not depend on this layer; see docs/architecture.md.`;
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: patterns.map((regex) => ({ regex, message })) },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.data/",
    "**/.expo/",
    "**/test-results/",
    "client/{ios,android}/",
    "dev/public/vendor/",
  ]),
  javascript.configs.recommended,
  {
    files: ["client/**", "dev/client/**"],
    extends: [expo],
    // The type checker resolves every import, and does so much faster.
    rules: Object.fromEntries(
      [
        "namespace",
        "default",
        "named",
        "no-unresolved",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((name) => [`import/${name}`, "off"]),
    ),
  },
  {
    files: ["**/*.cjs", "client/*.js"],
    languageOptions: {
      sourceType: "commonjs",
      globals: { __dirname: "readonly", process: "readonly" },
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  restrictImports("contract", [DEV_AND_TEST, CLIENT, SERVER]),
  restrictImports("server", [DEV_AND_TEST, CLIENT]),
  restrictImports("server/src/routes", [
    DEV_AND_TEST,
    CLIENT,
    matchDirectories("models"),
    "^drizzle-orm",
  ]),
  restrictImports("server/src/controllers", [
    DEV_AND_TEST,
    CLIENT,
    matchDirectories("routes", "middleware"),
    "^fastify$",
  ]),
  restrictImports("server/src/models", [
    DEV_AND_TEST,
    CLIENT,
    matchDirectories("routes", "controllers"),
  ]),
  restrictImports("client", [DEV_AND_TEST, SERVER]),
  restrictImports("client/src/screens", [DEV_AND_TEST, SERVER, "^axios$"]),
  restrictImports("client/src/components", [DEV_AND_TEST, SERVER, matchDirectories("screens")]),
  restrictImports("client/src/services", [
    DEV_AND_TEST,
    SERVER,
    matchDirectories("screens", "components"),
  ]),
);
