import dayjs from "dayjs";
import type { RateSet } from "./rate-set";

const STALE_AFTER_HOURS = 48;
const REFRESH_AFTER_HOURS = 12;
const HOURS_PER_DAY = 24;

export type RateAge = { isStale: boolean; dayCount: number };

function countHoursSince(startTime: string, currentTime: string): number {
  return dayjs(currentTime).diff(startTime, "hour", true);
}

/** Counts from the end of `date` in UTC, or from `fetchedAt` if earlier: a reread is not fresh. */
export function getRateAge(rateSet: RateSet, currentTime: string): RateAge {
  const hoursSinceDateStart = countHoursSince(`${rateSet.date}T00:00:00Z`, currentTime);
  const hoursSinceFetch = countHoursSince(rateSet.fetchedAt, currentTime);
  return {
    isStale: Math.max(hoursSinceDateStart - HOURS_PER_DAY, hoursSinceFetch) > STALE_AFTER_HOURS,
    dayCount: Math.floor(Math.max(hoursSinceDateStart, hoursSinceFetch, 0) / HOURS_PER_DAY),
  };
}

export function isRefreshDue(rateSet: RateSet | null, currentTime: string): boolean {
  if (rateSet === null) {
    return true;
  }
  // The absolute value covers a `fetchedAt` recorded while the device clock was set ahead.
  return Math.abs(countHoursSince(rateSet.fetchedAt, currentTime)) > REFRESH_AFTER_HOURS;
}
