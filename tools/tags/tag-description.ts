import type { PrintedPrice } from "./printed-price";

export type TagColors = { text: string; label: string; surroundings: string };

export type TagDescription = {
  price: PrintedPrice;
  /** A face of HELD_OUT_FONT_PACKAGES. */
  faceName: string;
  colors: TagColors;
  /** Above the price. */
  productName: string | null;
  /** On the price's baseline, as on a menu or a receipt. */
  leadingText: string | null;
  /** Struck through, above the price. */
  oldPrice: string | null;
  /** Below the price. */
  unitPrice: string | null;
  hasBarcode: boolean;
  isDotMatrix: boolean;
  /** A fraction of the frame's height. A price that would not fit is drawn smaller. */
  digitHeightRatio: number;
  tiltDegrees: number;
  /** 1 is full light. */
  exposure: number;
  /** The standard deviation of the blur, as a fraction of the digit height. */
  blurRatio: number;
  /** The frame's `edge` passes through the middle of a digit, with `hiddenDigitCount` beyond it. */
  cutOff: { edge: "left" | "right"; hiddenDigitCount: number } | null;
  /** Determines the barcode and the sensor noise. */
  seed: number;
};

export type TagOptions = Pick<TagDescription, "price"> & Partial<TagDescription>;

export const DEFAULT_TAG: Omit<TagDescription, "price"> = {
  faceName: "IBMPlexSans_700Bold",
  colors: { text: "#1c1c1a", label: "#f7f5ef", surroundings: "#8d8a82" },
  productName: null,
  leadingText: null,
  oldPrice: null,
  unitPrice: null,
  hasBarcode: false,
  isDotMatrix: false,
  digitHeightRatio: 0.25,
  tiltDegrees: 0,
  exposure: 1,
  blurRatio: 0.008,
  cutOff: null,
  seed: 1,
};
