import { layOutText, type TextLayout, type TextSpan } from "./drawing/text-layout";

/** A price as it is printed. Heights are fractions of the height of `digits`. */
export type PrintedPrice = {
  /** Includes any space before the digits: "Rp ". */
  prefix?: string;
  digits: string;
  /** Includes any separator: "90" or ",90". */
  smallDigits?: string;
  suffix?: string;
  /** Of `prefix` and `suffix`. */
  affixHeight?: number;
  smallDigitHeight?: number;
  smallDigitPosition?: "raised" | "baseline";
};

const SPAN_GAP = 0.04;

export function layOutPrice(price: PrintedPrice, font: string): TextLayout {
  const { affixHeight = 1, smallDigitHeight = 0.5, smallDigitPosition = "raised" } = price;
  const rise = smallDigitPosition === "raised" ? 1 - smallDigitHeight : 0;
  const spans: TextSpan[] = [
    { font, text: price.prefix ?? "", height: affixHeight },
    { font, text: price.digits },
    { font, text: price.smallDigits ?? "", height: smallDigitHeight, rise },
    { font, text: price.suffix ?? "", height: affixHeight },
  ];
  return layOutText(
    spans
      .filter((span) => span.text !== "")
      .map((span, index) => ({ ...span, gap: index === 0 ? 0 : SPAN_GAP })),
  );
}
