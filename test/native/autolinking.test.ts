import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it } from "vitest";
import { runJsonCommand } from "./run-json-command";

const NATIVE_DIRECTORIES = { ios: ["ios", "apple"], android: ["android"] };
const NATIVE_BUILDS = [
  ["apps/mobile", "ios"],
  ["apps/mobile", "android"],
  ["dev", "ios"],
  ["dev", "android"],
];
const APP_WORKSPACES = [
  "apps/mobile",
  ...readdirSync("packages").map((name) => `packages/${name}`),
];

function listDependencies(workspace) {
  const { dependencies } = JSON.parse(readFileSync(join(workspace, "package.json"), "utf8"));
  return Object.keys(dependencies);
}

function listNativeDependencies(platform) {
  return APP_WORKSPACES.flatMap(listDependencies).filter((packageName) =>
    NATIVE_DIRECTORIES[platform].some((name) =>
      existsSync(join("node_modules", packageName, name)),
    ),
  );
}

function listLinkedPackages(workspace, platform) {
  const options = `--platform ${platform}`;
  const expo = runJsonCommand(workspace, `expo-modules-autolinking resolve ${options}`);
  const community = runJsonCommand(
    workspace,
    `expo-modules-autolinking react-native-config ${options}`,
  );
  return [
    ...expo.modules.map(({ packageName }) => packageName),
    ...Object.keys(community.dependencies),
  ];
}

it.each(NATIVE_BUILDS)("links every native dependency into %s for %s", (workspace, platform) => {
  const nativeDependencies = listNativeDependencies(platform);

  expect(nativeDependencies).toContain("onnxruntime-react-native");
  expect(listLinkedPackages(workspace, platform)).toEqual(
    expect.arrayContaining(nativeDependencies),
  );
});

// The precompiled module ignores the patch and `barcodeScannerEnabled`.
it.each(NATIVE_BUILDS)("builds expo-camera from source in %s for %s", (workspace, platform) => {
  const { configuration } = runJsonCommand(
    workspace,
    `expo-modules-autolinking resolve --platform ${platform}`,
  );

  expect(configuration).toEqual({ buildFromSource: ["expo-camera"] });
});
