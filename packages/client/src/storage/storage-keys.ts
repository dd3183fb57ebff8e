/** The layout of storage format version 1; docs/storage.md describes each value. */
export const STORAGE_FORMAT_VERSION = 1;

export const STORAGE_KEYS = {
  formatVersion: "berapa/format-version",
  transaction: "berapa/transaction",
  settings: "berapa/settings",
  rateSet: "berapa/rate-set",
  scanQuota: "berapa/scan-quota",
  entitlement: "berapa/entitlement",
  lastTimeZone: "berapa/last-time-zone",
  diagnostics: "berapa/diagnostics",
  openSession: "berapa/open-session",
} as const;

export const ENTRIES_KEY_PREFIX = "berapa/entries/";
export const SESSIONS_KEY_PREFIX = "berapa/sessions/";
export const QUARANTINE_KEY_PREFIX = "berapa/quarantine/";

export function getMonthKeyPrefix(month: string): string {
  return `${ENTRIES_KEY_PREFIX}${month}/`;
}
