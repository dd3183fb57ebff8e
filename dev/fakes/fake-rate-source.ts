import type { Clock } from "@berapa/client/device/device-services";
import type { RateSource } from "@berapa/client/rates/rate-source";
import type { RateSet } from "@berapa/core/rates/rate-set";
import { waitForDuration, waitForever } from "./wait";

/** Units per 1 EUR. Round values keep expected amounts easy to calculate. */
export const FIXED_RATES = { EUR: 1, IDR: 20_000, THB: 40, TRY: 50, USD: 1.25, BHD: 0.4714 };

const SLOW_RESPONSE_MS = 4_000;

export type RateSourceBehavior = "fixed" | "slow" | "failing" | "refusing" | "pending";

export type FakeRateSource = RateSource & {
  setBehavior(behavior: RateSourceBehavior): void;
  setRates(rates: RateSet["rates"]): void;
  getRequestCount(): number;
};

/** Returns FIXED_RATES, published and fetched at `isoTime`. */
export function createFixedRateSet(isoTime: string): RateSet {
  const fetchedAt = new Date(isoTime).toISOString();
  return { base: "EUR", date: fetchedAt.slice(0, 10), fetchedAt, rates: FIXED_RATES };
}

/** A remote source whose responses are dated at the current time of `clock`. */
export function createFakeRateSource(clock: Clock): FakeRateSource {
  let currentBehavior: RateSourceBehavior = "fixed";
  let currentRates: RateSet["rates"] = FIXED_RATES;
  let requestCount = 0;

  async function simulateRequest(): Promise<void> {
    switch (currentBehavior) {
      case "fixed":
        return;
      case "slow":
        return waitForDuration(SLOW_RESPONSE_MS);
      case "pending":
        return waitForever();
      case "failing":
        throw new Error("Request failed with status code 500");
      case "refusing":
        throw new Error("Request failed with status code 403");
    }
  }

  return {
    isRemote: true,
    async fetchLatest() {
      requestCount += 1;
      await simulateRequest();
      return { ...createFixedRateSet(clock.getCurrentTime().toISOString()), rates: currentRates };
    },
    setBehavior(behavior) {
      currentBehavior = behavior;
    },
    setRates(rates) {
      currentRates = rates;
    },
    getRequestCount: () => requestCount,
  };
}
