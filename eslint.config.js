import js from "@eslint/js";
import importX from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/__tests__/**", "**/test/**", "e2e/**"];
const TYPE_CHECKED_FILES = ["{apps,packages}/*/src/**/*.{ts,tsx}", "tools/**/*.ts"];

export default defineConfig(
  { ignores: ["**/build/", "output/", "test-results/", "apps/mobile/{android,ios}/"] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { "import-x": importX },
    settings: {
      "import-x/resolver-next": [
        importX.createNodeResolver({ extensions: [".ts", ".tsx", ".js", ".json"] }),
      ],
    },
    rules: {
      eqeqeq: "error",
      "one-var": ["error", "never"],
      "no-nested-ternary": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // Imports point one way: dev and tools -> apps -> packages.
      "import-x/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            { target: "packages", from: ["apps", "dev", "tools", "e2e"] },
            {
              target: ["apps/mobile/src/**/!(*.test).{ts,tsx}", "apps/mobile/index.js"],
              from: "apps/mobile/test",
            },
            { target: "apps", from: ["dev", "tools", "e2e"] },
            { target: "apps/mobile", from: ["apps/server", "packages/renderer"] },
            {
              target: "apps/mobile/src/!(platform)/**",
              from: "apps/mobile/src/platform/**",
              message: "Only entry points import platform adapters. Use useServices().",
            },
          ],
        },
      ],
    },
  },
  {
    files: TYPE_CHECKED_FILES,
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}", "dev/browser/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "lucide-react-native",
          allowTypeImports: true,
          message: "Import lucide-react-native/icons/<name>: Metro bundles the whole index.",
        },
        { name: "date-fns", message: "Import date-fns/<name>: Metro bundles the whole index." },
      ],
    },
  },
  {
    files: ["**/*.{js,cjs}"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
