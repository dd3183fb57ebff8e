import type { ExpoConfig } from "expo/config";
import productionConfig from "../apps/mobile/app.json";

/** Expo resolves a relative path against this directory, not that of app.json. */
function rebasePath(_key: string, value: unknown): unknown {
  const isRelativePath = typeof value === "string" && value.startsWith("./");
  return isRelativePath ? value.replace("./", "../apps/mobile/") : value;
}

const baseConfig: ExpoConfig = JSON.parse(JSON.stringify(productionConfig.expo), rebasePath);

/** Differs from the release identifier, so that fake data never reaches a real journal. */
const APPLICATION_ID = "app.berapa.mobile.dev";

export default {
  ...baseConfig,
  name: "Berapa Dev",
  platforms: ["ios", "android", "web"],
  ios: { ...baseConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...baseConfig.android, package: APPLICATION_ID },
  web: { name: "Berapa", bundler: "metro", output: "single", favicon: baseConfig.icon },
} satisfies ExpoConfig;
