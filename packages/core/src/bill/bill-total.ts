import { type EntryTotals, getCompleteHomeTotal } from "../entries/entry-totals";
import type { Money } from "../money/money";

/** The amount due, preferably in the source currency. Null when no currency has a complete total. */
export function getBillTotal(totals: EntryTotals): Money | null {
  return totals.sourceTotal ?? getCompleteHomeTotal(totals);
}
