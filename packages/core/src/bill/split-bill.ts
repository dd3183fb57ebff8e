import { type EntryTotals, getCompleteHomeTotal } from "../entries/entry-totals";
import { Decimal } from "../money/decimal";
import { getMinorUnitAmount, type Money, roundToMinorUnits } from "../money/money";

export const MIN_PERSON_COUNT = 2;
export const MAX_PERSON_COUNT = 20;

/** `personCount` people each pay this. A side is null when the bill has no complete total in it. */
export type BillShare = { personCount: number; source: Money | null; home: Money | null };

/** Shares differ by at most one minor unit, larger first, and sum exactly to `amount`. */
export function splitMoney({ amount, currencyCode }: Money, personCount: number): Money[] {
  const minorUnitAmount = getMinorUnitAmount(currencyCode);
  const totalUnits = Decimal.div(amount, minorUnitAmount).round();
  const unitsPerPerson = totalUnits.dividedToIntegerBy(personCount);
  const remainderUnits = totalUnits.modulo(personCount).toNumber();
  return Array.from({ length: personCount }, (_, personIndex) => {
    const units = unitsPerPerson.plus(personIndex < remainderUnits ? 1 : 0);
    return { amount: roundToMinorUnits(units.times(minorUnitAmount), currencyCode), currencyCode };
  });
}

/** Splits the bill in the source and home currency, and merges people who pay the same. */
export function splitBill(totals: EntryTotals, personCount: number): BillShare[] {
  const homeTotal = getCompleteHomeTotal(totals);
  const sourceShares = totals.sourceTotal ? splitMoney(totals.sourceTotal, personCount) : [];
  const homeShares = homeTotal ? splitMoney(homeTotal, personCount) : [];
  const shares: BillShare[] = [];
  for (let personIndex = 0; personIndex < personCount; personIndex += 1) {
    const source = sourceShares[personIndex] ?? null;
    const home = homeShares[personIndex] ?? null;
    const previous = shares.at(-1);
    if (
      previous &&
      previous.source?.amount === source?.amount &&
      previous.home?.amount === home?.amount
    ) {
      previous.personCount += 1;
    } else {
      shares.push({ personCount: 1, source, home });
    }
  }
  return shares;
}
