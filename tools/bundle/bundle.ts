import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { EXPO_ENVIRONMENT } from "@berapa/dev/expo-environment";
import { inspectBundle } from "./inspect-bundle";

const APP_DIRECTORY = new URL("../../apps/mobile/", import.meta.url);
const OUTPUT_DIRECTORY = new URL("dist/", APP_DIRECTORY);
const ENTRY_MODULE = "/apps/mobile/index.ts";

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

function readOutputJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(new URL(path, OUTPUT_DIRECTORY), "utf8"));
}

function exportBundles(): void {
  // The Hermes compiler has no Linux Arm build, and the native build compiles its own bytecode.
  execFileSync("npx", ["--no", "--", "expo", "export", "--source-maps", "--no-bytecode"], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: "inherit",
  });
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}`);
  }
  const { forbiddenModules, fontNames, iconCount } = inspectBundle(sources);
  const sizeInMegabytes = statSync(new URL(bundlePath, OUTPUT_DIRECTORY)).size / 1e6;

  console.log(
    `${platform}: ${sizeInMegabytes.toFixed(1)} MB, ${sources.length} modules, ${iconCount} icons`,
  );
  console.log(`  Fonts: ${fontNames.join(", ")}`);
  for (const modulePath of forbiddenModules) {
    console.error(`  Forbidden in a release bundle: ${modulePath}`);
    process.exitCode = 1;
  }
}

exportBundles();
const { fileMetadata } = readOutputJson<ExportMetadata>("metadata.json");
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, bundle);
}
