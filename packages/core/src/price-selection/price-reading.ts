export type RejectionReason =
  | "noPrice"
  | "lowConfidence"
  | "outOfRange"
  | "ambiguousFormat"
  | "multiplePrices"
  | "cutOff"
  | "blurred";

export type PriceReading =
  | {
      status: "accepted";
      /** A decimal string without group marks or trailing zeros, such as "1299.9". */
      amount: string;
      currencyCode: string;
      /** The recognized line that holds the price. */
      rawText: string;
    }
  | { status: "rejected"; reason: RejectionReason };
