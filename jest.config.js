const SOURCE_PATTERN = "\\.[jt]sx?$";

/** Prefixes of the packages that publish ES modules, JSX or TypeScript. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native(?!/babel-preset)",
  "@shopify",
  "expo",
  "phosphor-react-native",
  "react-native",
  "standard-navigation",
];

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE_PATTERN];

  return {
    ...preset,
    displayName: platform,
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [babelJest, { ...babelOptions, presets: ["babel-preset-expo"] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The compiled copy bypasses the mocks of gesture-handler's jestSetup.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/jest/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file also transforms and loads every route.
  testTimeout: 120_000,
};
