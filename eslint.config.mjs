import js from "@eslint/js";
import boundaries from "eslint-plugin-boundaries";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

// A module imports only from the layers before its own.
const MODULE_LAYERS = [
  ["auth", "settings", "pricing", "addresses"],
  ["products", "analytics"],
  ["cart"],
  ["projects", "orders"],
  ["catalog", "scanner", "checkout", "notifications"],
  ["session"],
  ["sync"],
  ["dashboard", "account", "onboarding"],
];
const APP_FILES = ["apps/mobile/index.ts", "apps/mobile/src/**/*.{ts,tsx}", "packages/**/*.{ts,tsx}"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "apps/mobile/tests/**", "e2e/{tests,screenshots}/**"];

const matchModules = (names) => ({ element: { type: "module", captured: { name: names } } });

export default defineConfig(
  globalIgnores(["**/.expo/", "**/.venv/", "**/generated/", ".cache/", "dev/preview/public/", "test-results/"]),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { project: ["apps/mobile/tsconfig.json", "tsconfig.json"], tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: "error",
      // An adapter often implements an asynchronous interface with a synchronous library.
      "@typescript-eslint/require-await": "off",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  { files: [...TEST_FILES, "**/*.{js,mjs}"], extends: [tseslint.configs.disableTypeChecked] },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  // Expo loads a config plugin as CommonJS.
  { files: ["apps/mobile/plugins/*.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    plugins: { boundaries, "react-hooks": reactHooks },
    settings: {
      "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } },
      "boundaries/elements": [
        { type: "module", pattern: "apps/mobile/src/modules/*", capture: ["name"] },
        { type: "foundation", pattern: "apps/mobile/src/{components,database,platform,runtime}" },
        { type: "package", pattern: "packages/*" },
      ],
    },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "boundaries/dependencies": [
        "error",
        {
          default: "disallow",
          policies: [
            { allow: { to: { element: { type: "package" } } } },
            {
              from: { element: { types: ["module", "foundation"] } },
              allow: { to: { element: { type: "foundation" } } },
            },
            ...MODULE_LAYERS.slice(1).map((names, index) => ({
              from: matchModules(names),
              allow: { to: matchModules(MODULE_LAYERS.slice(0, index + 1).flat()) },
            })),
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message: "Import lucide-react-native/icons/<name>; Metro bundles every icon of the index.",
            },
          ],
          patterns: [{ group: ["**/dev/**", "node:*"], message: "The app must not depend on dev/ or on Node." }],
        },
      ],
      "no-restricted-globals": ["error", "crypto", "document", "localStorage", "navigator", "window"],
      "no-restricted-properties": [
        "error",
        ...["ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter", "DisplayNames"].map((property) => ({
          object: "Intl",
          property,
          message: "Hermes does not implement it.",
        })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "JSXText[value=/[A-Za-z]{2}/]", message: "Move user-visible text to packages/i18n." },
        {
          selector:
            "JSXAttribute[name.name=/^(aria-label|label|title|message|placeholder)$/] > Literal[value=/[A-Za-z]{2}/]",
          message: "Move user-visible text to packages/i18n.",
        },
      ],
    },
  },
);
