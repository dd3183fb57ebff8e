import { expect, it } from "vitest";
import { ZodError } from "zod";
import { parseRateResponse } from "./parse-rate-response";

const date = "2027-01-08";
const fetchedAt = "2027-01-09T10:00:00.000Z";

it.each([
  { base: "EUR", date, rates: { USD: 1.25 } },
  { date, eur: { usd: 1.25 } },
])("parses %j", (body) => {
  expect(parseRateResponse(body, fetchedAt)).toEqual({
    base: "EUR",
    date,
    fetchedAt,
    rates: { USD: 1.25 },
  });
});

it("omits SYP and everything that is not current legal tender", () => {
  const body = { date, eur: { usd: 1.25, syp: 14000, hrk: 7.5, btc: 0 } };
  expect(parseRateResponse(body, fetchedAt).rates).toEqual({ USD: 1.25 });
});

it.each([0, -1, Number.POSITIVE_INFINITY, Number.NaN, "1.25", null])(
  "throws for the rate %s",
  (usd) => {
    expect(() => parseRateResponse({ date, eur: { usd } }, fetchedAt)).toThrow(ZodError);
  },
);

it.each([
  ["HTML", "<html>Sign in</html>"],
  ["an error object", { error: "quota exceeded" }],
  ["another base", { base: "USD", date, rates: { THB: 32 } }],
  ["an EUR rate other than 1", { date, eur: { eur: 0.8, usd: 1 } }],
  ["an invalid date", { date: "2027-02-30", eur: { usd: 1.25 } }],
  ["a date 3 days after fetchedAt", { date: "2027-01-12", eur: { usd: 1.25 } }],
  ["an empty rate table", { date, eur: {} }],
])("throws for %s", (_description, body) => {
  expect(() => parseRateResponse(body, fetchedAt)).toThrow(ZodError);
});
