const javascript = require("@eslint/js");
const reactHooks = require("eslint-plugin-react-hooks");
const simpleImportSort = require("eslint-plugin-simple-import-sort");
const globals = require("globals");
const typescript = require("typescript-eslint");

const TOOLING_IMPORTS = {
  regex: "^(\\.\\./)+(dev|test|scripts)/",
  message: "src/ must not import from dev/, test/ or scripts/.",
};
const FEATURE_IMPORTS = {
  regex: "^(\\.\\./)+features/",
  message: "core/ must not import a feature.",
};
const UI_IMPORTS = {
  regex:
    "^(react|@react-|@shopify/|jotai)|^(\\.\\./)+(app|atoms|components|hooks|platform|rendering|storage|core/(platform|storage))/",
  message: "Code in the widget script must not depend on React or Skia.",
};

const LOCAL_DATE_ACCESS = {
  selector:
    "CallExpression > MemberExpression[property.name=/^(get|set)(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]",
  message: "Hermes caches the device zone. Use core/time/zonedTime instead.",
};
const NONDETERMINISTIC_CALLS = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
  message: "A face is a pure function of its FaceInput.",
};

module.exports = typescript.config(
  { ignores: ["android", "ios", "coverage", "dist", "renders"] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: {
      "react-hooks": reactHooks,
      "simple-import-sort": simpleImportSort,
    },
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["**/*.js"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["src/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [TOOLING_IMPORTS] }],
      "no-restricted-syntax": ["error", LOCAL_DATE_ACCESS],
    },
  },
  {
    files: ["src/core/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [TOOLING_IMPORTS, FEATURE_IMPORTS] },
      ],
    },
  },
  {
    files: ["src/{faces,models,core/time,core/astronomy}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [TOOLING_IMPORTS, FEATURE_IMPORTS, UI_IMPORTS] },
      ],
      "no-restricted-syntax": [
        "error",
        LOCAL_DATE_ACCESS,
        NONDETERMINISTIC_CALLS,
      ],
    },
  },
);
