import type { FullConfig } from "@playwright/test";

/** Builds the bundle before any test's timeout starts, and reports a build error only once. */
export default async function buildPreviewBundle(config: FullConfig): Promise<void> {
  const pageUrl = new URL("/", config.webServer?.url);
  const pageHtml = await (await fetch(pageUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(pageHtml)?.[1];
  if (bundlePath === undefined) {
    throw new Error(`The page at ${pageUrl} has no script element`);
  }
  const response = await fetch(new URL(bundlePath, pageUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview bundle failed to build: ${JSON.parse(body).message}`);
  }
}
