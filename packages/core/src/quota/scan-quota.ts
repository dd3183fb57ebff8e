import { z } from "zod";

export const FREE_DAILY_SCAN_LIMIT = 5;

const MAX_RETAINED_DAY_COUNT = 60;

/** One record per local date, so that returning to a date does not refill its quota. */
export const scanQuotaSchema = z.array(
  z.object({ day: z.iso.date(), used: z.int().nonnegative() }),
);

export type ScanQuota = z.infer<typeof scanQuotaSchema>;

function getUsedScanCount(quota: ScanQuota, date: string): number {
  return quota.find(({ day }) => day === date)?.used ?? 0;
}

export function getRemainingScanCount(quota: ScanQuota, date: string): number {
  return Math.max(FREE_DAILY_SCAN_LIMIT - getUsedScanCount(quota, date), 0);
}

export function recordScan(quota: ScanQuota, date: string): ScanQuota {
  const record = { day: date, used: getUsedScanCount(quota, date) + 1 };
  return [record, ...quota.filter(({ day }) => day !== date)].slice(0, MAX_RETAINED_DAY_COUNT);
}
