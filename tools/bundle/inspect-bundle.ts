import { basename } from "node:path";

const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|tools)\/|\.(test|stories)\.tsx?$/;
const ICON_MODULE_PATTERN = /\/phosphor-react-native\/.*\/icons\/(\w+)\.\w+$/;
const FONT_MODULE_PATTERN = /\.(ttf|otf)$/;

/** Importing the root of one of these packages bundles all of its icons or font weights. */
const PACKAGE_ROOT_PATTERN =
  /\/(phosphor-react-native\/(src|lib\/module|lib\/commonjs)|@expo-google-fonts\/[\w-]+)\/index\.\w+$/;

type BundleInspection = {
  forbiddenModules: string[];
  fontNames: string[];
  iconCount: number;
};

/** `modulePaths` are the `sources` of a source map: "/" is the root of the repository. */
export function inspectBundle(modulePaths: string[]): BundleInspection {
  return {
    forbiddenModules: modulePaths.filter(
      (path) => DEVELOPMENT_MODULE_PATTERN.test(path) || PACKAGE_ROOT_PATTERN.test(path),
    ),
    fontNames: modulePaths
      .filter((path) => FONT_MODULE_PATTERN.test(path))
      .map((path) => basename(path)),
    iconCount: modulePaths.filter((path) => ICON_MODULE_PATTERN.test(path)).length,
  };
}
