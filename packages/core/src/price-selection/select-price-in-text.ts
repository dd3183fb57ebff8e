import { createTextLine } from "../recognition/create-text-line";
import type { PriceReading } from "./price-reading";
import { selectPrice } from "./select-price";

const LINE_BOX = { x: 0, y: 0, width: 640, height: 48 };

/** Reads `text` as one line at confidence 1 that fills the framing box. */
export function selectPriceInText(text: string, sourceCurrency: string): PriceReading {
  const line = createTextLine({ text, box: LINE_BOX, confidence: 1 });
  return selectPrice({ lines: [line], framingBox: LINE_BOX, sourceCurrency });
}
