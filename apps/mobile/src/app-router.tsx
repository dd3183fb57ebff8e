import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

/** In a module of its own, so that Fast Refresh of a route does not rerun the entry point. */
export function AppRouter(): ReactNode {
  return <ExpoRoot context={require.context("../app")} />;
}
