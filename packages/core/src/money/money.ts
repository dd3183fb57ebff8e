import { z } from "zod";
import { getMinorUnitCount } from "../currencies/currency-table";
import { Decimal } from "./decimal";

/** `amount` is a decimal string. */
export type Money = { amount: string; currencyCode: string };

/** The largest price or limit that can be read or typed. */
export const MAX_AMOUNT = 1e12;

/** Accepts retired codes too, so that stored entries stay valid. */
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

export const amountSchema = z.string().regex(/^\d{1,32}(\.\d{1,8})?$/);

export const positiveAmountSchema = amountSchema.regex(/[1-9]/);

/** Rounds half up, and keeps trailing zeros: 2.5 USD is "2.50". */
export function roundToMinorUnits(amount: Decimal, currencyCode: string): string {
  return amount.toFixed(getMinorUnitCount(currencyCode));
}

/** The smallest positive amount: 0.01 for USD, 1 for IDR. */
export function getMinorUnitAmount(currencyCode: string): Decimal {
  return Decimal.pow(10, -getMinorUnitCount(currencyCode));
}
