import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const TEST_FILES = ["tests/**", "**/__tests__/**", "mobile/jest.setup.ts"];

const BOUNDARIES = {
  dev: {
    regex: "^@tallyway/dev|^(\\.\\./)+(dev|tests|bench)/",
    message: "Only tests and benchmarks import dev.",
  },
  server: {
    regex: "^@tallyway/functions|^firebase-(admin|functions)",
    message: "Only functions import server code.",
  },
  app: { regex: "^@tallyway/mobile|^@?expo|^@?react", message: "Only mobile imports app code." },
  firebase: {
    regex: "^@?firebase(/|$)",
    message: "Only services and a feature's api module import Firebase.",
  },
  features: {
    regex: "^(\\.\\./)+features/",
    message: "Imports point from features to shared code, not back.",
  },
  data: {
    regex: "^(\\.\\./)+services/",
    message: "Shared components have no data access.",
    allowTypeImports: true,
  },
  react: { regex: "^react$|^(\\.\\./)+components/", message: "Services contain no React." },
  node: { regex: "^node:", message: "The domain also runs on phones." },
};

function restrictImports(files, boundaryNames) {
  const patterns = ["dev", ...boundaryNames].map((name) => BOUNDARIES[name]);
  return { files, ignores: TEST_FILES, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig(
  globalIgnores(["dist", ".local", "emulator-bundles", "**/.expo", "*/public"]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    // The type check covers these, and they parse every imported package.
    rules: Object.fromEntries(
      [
        "no-unresolved",
        "named",
        "namespace",
        "default",
        "export",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules)),
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/no-invalid-void-type": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  restrictImports(["domain/**"], ["server", "app", "firebase", "node"]),
  restrictImports(["functions/**", "scripts/**"], ["app", "firebase"]),
  restrictImports(["mobile/**"], ["server", "firebase"]),
  restrictImports(["mobile/src/features/*/api.ts", "mobile/src/features/*/api/**"], ["server"]),
  restrictImports(["mobile/src/{store,hooks,theme,i18n}/**"], ["server", "firebase", "features"]),
  restrictImports(["mobile/src/components/**"], ["server", "firebase", "features", "data"]),
  restrictImports(["mobile/src/services/**"], ["server", "features", "react"]),
);
