import { z } from "zod";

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
