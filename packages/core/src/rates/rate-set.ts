import { z } from "zod";

export const rateSetSchema = z.object({
  base: z.literal("EUR"),
  /** The publisher's date for the rates. */
  date: z.iso.date(),
  fetchedAt: z.iso.datetime(),
  /** Units per 1 EUR, by currency code. EUR itself may be absent. */
  rates: z.record(z.string(), z.number().positive()),
});

export type RateSet = z.infer<typeof rateSetSchema>;
