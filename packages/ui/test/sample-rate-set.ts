import type { RateSet } from "@berapa/core/rates/rate-set";

export const SAMPLE_RATE_SET: RateSet = {
  base: "EUR",
  date: "2027-01-09",
  fetchedAt: "2027-01-09T08:00:00.000Z",
  rates: { IDR: 20_000, THB: 40, USD: 1.25 },
};
