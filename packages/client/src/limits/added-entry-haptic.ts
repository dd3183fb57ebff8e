import type { Entry } from "@berapa/core/entries/entry";
import { isLimitCrossed, type LimitProgress } from "@berapa/core/limits/limit-progress";
import type { HapticEvent } from "../device/device-services";

/** `limits` is the progress before `entry` was added. */
export function getAddedEntryHaptic(entry: Entry, limits: LimitProgress[]): HapticEvent {
  return isLimitCrossed(limits, entry.homeAmount ?? "0") ? "limitCrossed" : "entryAdded";
}
