import { existsSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { runJsonCommand } from "./run-json-command";

const config = runJsonCommand("apps/mobile", "expo config --type introspect");
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function getGradleProperty(key) {
  return android.gradleProperties.find((property) => property.key === key)?.value;
}

describe("Android", () => {
  it("requests the camera and only install-time permissions besides", () => {
    const permissions = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]);

    expect(permissions.sort()).toEqual([
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  it("has the package app.berapa.mobile", () => {
    expect(manifest.$.package).toBe("app.berapa.mobile");
  });

  it("disables cloud backup", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("locks the orientation to portrait", () => {
    expect(application.activity[0].$["android:screenOrientation"]).toBe("portrait");
  });

  it("raises the async-storage limit to 200 MB", () => {
    expect(getGradleProperty("AsyncStorage_db_size_in_MB")).toBe("200");
  });

  it("leaves out the ML Kit barcode scanner", () => {
    expect(getGradleProperty("expo.camera.barcode-scanner-enabled")).toBe("false");
  });
});

describe("iOS", () => {
  it("declares the camera as the only permission of a release build", () => {
    // The plugin of expo-dev-launcher adds this key, and a build phase that removes it in Release.
    const { NSLocalNetworkUsageDescription: _debugOnlyText, ...releasePlist } = ios.infoPlist;

    const usageKeys = Object.keys(releasePlist).filter((key) => key.endsWith("UsageDescription"));

    expect(usageKeys).toEqual(["NSCameraUsageDescription"]);
  });

  it("explains the camera permission in English", () => {
    expect(ios.infoPlist.NSCameraUsageDescription).toContain("uses the camera to read prices");
  });

  it.each([
    ["id", "membaca harga"],
    ["th", "อ่านราคา"],
    ["tr", "fiyatları okumak"],
  ])("translates the camera permission text into %s", (languageCode, expectedText) => {
    expect(config.locales[languageCode].ios.NSCameraUsageDescription).toContain(expectedText);
  });

  it("registers the scheme and the bundle identifier as URL schemes", () => {
    expect(ios.infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: ["berapa", "app.berapa.mobile"],
    });
  });

  it("locks the orientation to portrait", () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      "UIInterfaceOrientationPortrait",
      "UIInterfaceOrientationPortraitUpsideDown",
    ]);
  });
});

it.each([
  config.icon,
  config.android.adaptiveIcon.foregroundImage,
  config.android.adaptiveIcon.monochromeImage,
])("has the icon file %s", (iconPath) => {
  expect(existsSync(join("apps/mobile", iconPath))).toBe(true);
});
