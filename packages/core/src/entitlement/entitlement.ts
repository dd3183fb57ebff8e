import dayjs from "dayjs";
import { z } from "zod";

const GRACE_PERIOD_HOURS = 3 * 24;

const planIdSchema = z.enum(["monthly", "yearly"]);

export type PlanId = z.infer<typeof planIdSchema>;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: planIdSchema.nullable(),
  expiresAt: z.iso.datetime().nullable(),
  /** Time of the last successful check with the store. */
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** The grace period applies only while no check has succeeded since `expiresAt`. */
export function isProActive(entitlement: Entitlement | null, currentTime: string): boolean {
  if (!entitlement?.isPro) {
    return false;
  }
  if (entitlement.expiresAt === null) {
    return true;
  }
  const expiresAt = dayjs(entitlement.expiresAt);
  const graceHours = expiresAt.isBefore(entitlement.checkedAt) ? 0 : GRACE_PERIOD_HOURS;
  return !expiresAt.add(graceHours, "hour").isBefore(currentTime);
}

/** True when `expiresAt` has passed and the store has not confirmed a renewal or a lapse. */
export function isExpiryUnconfirmed(entitlement: Entitlement | null, currentTime: string): boolean {
  if (!entitlement?.isPro || entitlement.expiresAt === null) {
    return false;
  }
  const expiresAt = dayjs(entitlement.expiresAt);
  return expiresAt.isBefore(currentTime) && !expiresAt.isBefore(entitlement.checkedAt);
}
