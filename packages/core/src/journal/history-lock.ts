import { addDays, type DateRange } from "../calendar/local-date";

/** Today and the previous six days. */
const FREE_HISTORY_DAY_COUNT = 7;

export const UNBOUNDED_DATE_RANGE: DateRange = { startDate: "0000-01-01", endDate: "9999-12-31" };

/** The dates whose amounts may be shown. It includes future dates, which a flight west leaves. */
export function getUnlockedDateRange(today: string, isPro: boolean): DateRange {
  if (isPro) {
    return UNBOUNDED_DATE_RANGE;
  }
  return { ...UNBOUNDED_DATE_RANGE, startDate: addDays(today, 1 - FREE_HISTORY_DAY_COUNT) };
}
