import { Decimal } from "../money/decimal";
import { type Money, roundToMinorUnits } from "../money/money";
import type { Entry } from "./entry";

export type EntryTotals = {
  entryCount: number;
  /** Entries that `homeAmount` leaves out because they have no amount in the home currency. */
  unconvertedCount: number;
  homeCurrency: string;
  homeAmount: string;
  /** Covers the same entries as `homeAmount`; null when one of them has no USD amount. */
  usdAmount: string | null;
  /** The amount due at the till; null unless all entries share one source currency. */
  sourceTotal: Money | null;
};

function sumAmounts(amounts: string[], currencyCode: string): string {
  const sum = amounts.reduce((partialSum, amount) => partialSum.plus(amount), new Decimal(0));
  return roundToMinorUnits(sum, currencyCode);
}

function sumSourceTotals(sourceTotals: (Money | null)[]): Money | null {
  const currencyCode = sourceTotals[0]?.currencyCode;
  const amounts = sourceTotals.flatMap((total) =>
    total !== null && total.currencyCode === currencyCode ? total.amount : [],
  );
  if (currencyCode === undefined || amounts.length < sourceTotals.length) {
    return null;
  }
  return { amount: sumAmounts(amounts, currencyCode), currencyCode };
}

/** `sourceAmount` × `quantity`. */
export function getSourceTotalAmount({
  sourceAmount,
  quantity,
}: Pick<Entry, "sourceAmount" | "quantity">): string {
  return quantity === 1 ? sourceAmount : new Decimal(sourceAmount).times(quantity).toFixed();
}

function getHomeAmount(entry: Entry, homeCurrency: string): string | null {
  return entry.homeCurrency === homeCurrency ? entry.homeAmount : null;
}

/** The `homeAmount` of `sumEntries`, at a third of the cost. */
export function sumHomeAmounts(entries: Entry[], homeCurrency: string): string {
  const amounts = entries.map((entry) => getHomeAmount(entry, homeCurrency) ?? "0");
  return sumAmounts(amounts, homeCurrency);
}

function getSingleEntryTotals(entry: Entry, homeCurrency: string): EntryTotals {
  const homeAmount = getHomeAmount(entry, homeCurrency);
  return {
    entryCount: 1,
    unconvertedCount: homeAmount === null ? 1 : 0,
    homeCurrency,
    homeAmount: homeAmount ?? "0",
    usdAmount: homeAmount === null ? "0" : entry.usdAmount,
    sourceTotal: { amount: getSourceTotalAmount(entry), currencyCode: entry.sourceCurrency },
  };
}

/** Adds up the totals of disjoint groups of entries. */
export function combineTotals(groupTotals: EntryTotals[], homeCurrency: string): EntryTotals {
  const groups = groupTotals.filter((totals) => totals.entryCount > 0);
  const usdAmounts = groups.flatMap((totals) => totals.usdAmount ?? []);
  return {
    entryCount: groups.reduce((count, totals) => count + totals.entryCount, 0),
    unconvertedCount: groups.reduce((count, totals) => count + totals.unconvertedCount, 0),
    homeCurrency,
    homeAmount: sumAmounts(
      groups.map((totals) => totals.homeAmount),
      homeCurrency,
    ),
    usdAmount: usdAmounts.length === groups.length ? sumAmounts(usdAmounts, "USD") : null,
    sourceTotal: sumSourceTotals(groups.map((totals) => totals.sourceTotal)),
  };
}

/** A total is the sum of its rounded rows. */
export function sumEntries(entries: Entry[], homeCurrency: string): EntryTotals {
  return combineTotals(
    entries.map((entry) => getSingleEntryTotals(entry, homeCurrency)),
    homeCurrency,
  );
}

/** Null while an entry is not converted, because the sum would be too low. */
export function getCompleteHomeTotal(totals: EntryTotals): Money | null {
  return totals.unconvertedCount > 0
    ? null
    : { amount: totals.homeAmount, currencyCode: totals.homeCurrency };
}
