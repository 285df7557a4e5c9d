import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/__tests__/**", "**/testing/**"];
const REACT = ["react", "react-*", "expo", "expo-*"];

/** Source under `folder` may import the named packages of ours, and none of `banned`. */
function layer(folder, ours, banned = []) {
  const patterns = [
    {
      group: ["@sales-crm/*", ...ours.map((name) => `!@sales-crm/${name}`)],
      message: "Imports run one way: tablet → offline → domain, server → domain, admin → domain.",
    },
    {
      regex: "^\\.\\./(\\.\\./)*(apps|packages|(server|offline|domain)/src|tablet|admin)/",
      message: "Import another workspace by its package name.",
    },
    ...(banned.length > 0
      ? [{ group: banned, message: `${folder} must not depend on this.` }]
      : []),
  ];
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.next",
    "**/.expo",
    "apps/admin/out",
    "test-results",
    "**/*-env.d.ts",
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: TESTS,
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [
        createTypeScriptImportResolver({
          project: "apps/*/tsconfig.json",
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    files: ["apps/{tablet,admin}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    // Jest's mock factories and Metro's configuration are CommonJS.
    files: ["apps/tablet/*.js", "apps/tablet/**/{__tests__,__mocks__,testing}/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  layer("packages/domain", [], [...REACT, "node:*", "axios"]),
  layer("packages/offline", ["domain"], [...REACT, "node:*"]),
  layer("apps/server", ["domain"]),
  layer("apps/admin", ["domain"]),
  layer("apps/tablet", ["domain", "offline"], ["axios"]),
);
