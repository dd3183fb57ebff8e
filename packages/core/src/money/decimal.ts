import BaseDecimal from "decimal.js";

/** The default 20 significant digits cannot hold MAX_AMOUNT × 99 in a low-value currency. */
export const Decimal = BaseDecimal.clone({ precision: 32, rounding: BaseDecimal.ROUND_HALF_UP });

export type Decimal = BaseDecimal;
