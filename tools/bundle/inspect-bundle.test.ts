import { expect, it } from "vitest";
import { inspectBundle } from "./inspect-bundle";

it.each([
  "/dev/fakes/fake-billing.ts",
  "/test/support/create-test-services.ts",
  "/tools/rates/update-rates.ts",
  "/apps/mobile/app/journal.test.tsx",
  "/packages/ui/src/primitives/button.stories.tsx",
  "/node_modules/phosphor-react-native/src/index.tsx",
  "/node_modules/@expo-google-fonts/ibm-plex-sans/index.js",
])("forbids %s", (modulePath) => {
  expect(inspectBundle([modulePath]).forbiddenModules).toEqual([modulePath]);
});

it.each([
  "/apps/mobile/index.ts",
  "/node_modules/library/dev/index.js",
  "/node_modules/phosphor-react-native/src/lib/index.tsx",
  "/node_modules/@expo-google-fonts/ibm-plex-sans/400Regular/index.js",
])("allows %s", (modulePath) => {
  expect(inspectBundle([modulePath]).forbiddenModules).toEqual([]);
});

it("counts an icon once, not its path definitions", () => {
  const { iconCount } = inspectBundle([
    "/node_modules/phosphor-react-native/src/icons/Trash.tsx",
    "/node_modules/phosphor-react-native/src/defs/Trash.tsx",
  ]);

  expect(iconCount).toBe(1);
});
