import type { RateSet } from "@berapa/core/rates/rate-set";

export type RateSource = {
  /** False for the bundled snapshot, which needs no connection and changes only with the app. */
  isRemote: boolean;
  fetchLatest(): Promise<RateSet>;
};
