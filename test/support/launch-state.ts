import { createSubscription, type Subscription } from "@berapa/dev/fakes/fake-billing";
import { type SeedState, writeAppState } from "@berapa/dev/seed/write-app-state";
import type { TestServices } from "./create-test-services";
import type { ScriptedLine } from "./scripted-text-recognizer";

/** The state in which a screen test or a browser test launches the app. */
export type LaunchState = SeedState & {
  url?: string;
  /** Leaves the storage empty; the fields of SeedState are ignored. */
  isFirstLaunch?: boolean;
  /** A yearly subscription, both in the store and in the cached entitlement. */
  isPro?: boolean;
  time?: string;
  timeZone?: string;
  /** What the scripted recognizer reads. */
  lines?: ScriptedLine[];
};

/** Applies `state` to `services`, and returns the subscription that it created, if any. */
export async function applyLaunchState(
  services: TestServices,
  state: LaunchState,
): Promise<Subscription | null> {
  const { billing, clock, textRecognizer } = services;
  if (state.time !== undefined) {
    clock.setTime(state.time);
  }
  if (state.timeZone !== undefined) {
    clock.setTimeZone(state.timeZone);
  }
  if (state.lines !== undefined) {
    textRecognizer.setLines(...state.lines);
  }
  if (state.isFirstLaunch) {
    return null;
  }

  const subscription = state.isPro ? createSubscription("yearly", clock.getCurrentTime()) : null;
  billing.setSubscription(subscription);
  const entitlement = subscription === null ? undefined : await billing.getEntitlement();
  // A newer snapshot would replace the seeded rates.
  services.bundledRateSet = null;
  await writeAppState(services, { entitlement, ...state });
  return subscription;
}
