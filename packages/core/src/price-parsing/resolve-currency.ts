import type { CurrencyMark } from "./currency-marks";

/** The meaning of "$", "£" and "₩" under another source currency. "¥" and "kr" have none. */
const SHARED_MARK_DEFAULTS = ["USD", "GBP", "KRW"];

/** The currency that all `marks` agree on; null when they conflict or leave several. */
export function resolveCurrency(marks: CurrencyMark[], sourceCurrency: string): string | null {
  const [firstMark] = marks;
  if (!firstMark) {
    return sourceCurrency;
  }
  const currencyCodes = firstMark.currencyCodes.filter((currencyCode) =>
    marks.every((mark) => mark.currencyCodes.includes(currencyCode)),
  );
  const preferredCodes =
    currencyCodes.length === 1 ? currencyCodes : [sourceCurrency, ...SHARED_MARK_DEFAULTS];
  return preferredCodes.find((currencyCode) => currencyCodes.includes(currencyCode)) ?? null;
}
