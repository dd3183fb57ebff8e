export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns a promise that stays pending, to hold the app in a loading state. */
export function waitForever(): Promise<never> {
  return new Promise(() => {});
}
