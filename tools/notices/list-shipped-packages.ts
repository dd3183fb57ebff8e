import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import appManifest from "../../apps/mobile/package.json";

/** Written by `npm run bundle`. */
const BUNDLE_DIRECTORY = "apps/mobile/dist";
const WORKSPACE_SCOPE = "@berapa/";
const PACKAGE_DIRECTORY_PATTERN = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;

/** Returns the innermost package that holds `modulePath`; null for the app's own source. */
export function getPackageDirectory(modulePath: string): string | null {
  return PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[1] ?? null;
}

function listBundledModules(): string[] {
  return readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".map"))
    .map((filePath) => readFileSync(join(BUNDLE_DIRECTORY, filePath), "utf8"))
    .flatMap((sourceMapText) => JSON.parse(sourceMapText).sources);
}

/**
 * The packages in the release bundles, and the app's direct dependencies, of which some have only
 * native code. npm's production tree would add hundreds of build tools that never ship.
 */
export function listShippedPackageDirectories(): string[] {
  const bundledDirectories = listBundledModules().flatMap(
    (modulePath) => getPackageDirectory(modulePath) ?? [],
  );
  const directDirectories = Object.keys(appManifest.dependencies)
    .filter((packageName) => !packageName.startsWith(WORKSPACE_SCOPE))
    .map((packageName) => `node_modules/${packageName}`);
  return [...new Set([...bundledDirectories, ...directDirectories])];
}
