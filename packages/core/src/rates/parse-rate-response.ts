import dayjs from "dayjs";
import { z } from "zod";
import { isCurrentCurrency } from "../currencies/currency-table";
import { type RateSet, rateSetSchema } from "./rate-set";

// Published SYP rates appear to be on the scale before the redenomination.
const OMITTED_CURRENCY_CODES = ["SYP"];

// A cached date in the future would make every later response look older than the cache.
const MAX_FUTURE_DAY_COUNT = 2;

// Values are validated after filtering, so a bad rate of an unused asset invalidates nothing.
const rawRatesSchema = z.record(z.string(), z.unknown());

const rateResponseSchema = z.union([
  z.object({ base: z.literal(["EUR", "eur"]), date: z.string(), rates: rawRatesSchema }),
  z
    .object({ date: z.string(), eur: rawRatesSchema })
    .transform(({ date, eur }) => ({ date, rates: eur })),
]);

const usableRateSetSchema = rateSetSchema
  .refine(
    ({ date, fetchedAt }) =>
      dayjs(`${date}T00:00:00Z`).diff(fetchedAt, "day", true) <= MAX_FUTURE_DAY_COUNT,
    `date must be at most ${MAX_FUTURE_DAY_COUNT} days after fetchedAt`,
  )
  .refine(({ rates }) => (rates.EUR ?? 1) === 1, "rates.EUR must be 1 when present")
  .refine(
    ({ rates }) => Object.keys(rates).some((currencyCode) => currencyCode !== "EUR"),
    "rates must contain a current currency other than EUR",
  );

/**
 * Accepts `{base, date, rates}` and `{date, eur}`, and keeps the rates of current legal tender.
 * Throws a `ZodError` for any other `body`, and for a zero, negative or non-finite rate.
 */
export function parseRateResponse(body: unknown, fetchedAt: string): RateSet {
  const response = rateResponseSchema.parse(body);
  const rates = Object.entries(response.rates)
    .map(([code, rate]) => [code.toUpperCase(), rate] as const)
    .filter(([code]) => isCurrentCurrency(code) && !OMITTED_CURRENCY_CODES.includes(code));
  return usableRateSetSchema.parse({
    base: "EUR",
    date: response.date,
    fetchedAt,
    rates: Object.fromEntries(rates),
  });
}
