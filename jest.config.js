const { availableParallelism } = require("node:os");

const PHONE_ADAPTER_TESTS = "<rootDir>/test/core/platform/";
const FLOW_TESTS = "<rootDir>/test/e2e/";

/** Strips types and converts modules, without the phone's slower Babel preset. */
const PLAIN_TRANSFORM = [
  "babel-jest",
  {
    configFile: false,
    plugins: [
      "@babel/plugin-transform-typescript",
      "@babel/plugin-transform-modules-commonjs",
    ],
  },
];

const nodeProject = {
  testEnvironment: "node",
  // Reading a global through the sandbox is slow, and faces call Math in tight loops.
  sandboxInjectedGlobals: ["Math"],
  roots: ["<rootDir>/src", "<rootDir>/test"],
  transform: {
    "\\.[jt]s$": PLAIN_TRANSFORM,
  },
  transformIgnorePatterns: ["/node_modules/(?!uuid/)"],
};

module.exports = {
  // The default is one worker on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 60_000,
  collectCoverageFrom: ["src/**/*.{ts,tsx}", "!src/core/platform/native/**"],
  coverageThreshold: { global: { lines: 95, branches: 90 } },
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["<rootDir>/test/**/*.test.[jt]s"],
      testPathIgnorePatterns: [PHONE_ADAPTER_TESTS, FLOW_TESTS],
    },
    {
      displayName: "app",
      preset: "@react-native/jest-preset",
      roots: ["<rootDir>/src", "<rootDir>/test"],
      testMatch: [
        "<rootDir>/test/**/*.test.[jt]sx",
        `${PHONE_ADAPTER_TESTS}**/*.test.[jt]s`,
      ],
      resolver: "<rootDir>/test/setup/resolver.js",
      transform: {
        "/src/faces/.+\\.ts$": PLAIN_TRANSFORM,
        "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
      },
      transformIgnorePatterns: [
        "/node_modules/(?!@?react-native|@react-navigation|@shopify|standard-navigation|uuid/)",
      ],
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "<rootDir>/test/setup/loadCanvasKit.js",
        "@shopify/react-native-skia/jestSetup.js",
      ],
      setupFilesAfterEnv: ["<rootDir>/test/setup/mockNativeViews.tsx"],
    },
    {
      ...nodeProject,
      displayName: "e2e",
      testMatch: [`${FLOW_TESTS}**/*.test.[jt]s`],
      globalSetup: "<rootDir>/test/e2e/support/startPreview.ts",
      globalTeardown: "<rootDir>/test/e2e/support/stopPreview.ts",
    },
  ],
};
