import type { Rectangle, Size } from "./geometry";

/** The framing box and a margin around it. A frame exists only in memory. */
export type Frame = Size & {
  /** RGBA, row-major, 4 bytes per pixel. Its `byteOffset` is a multiple of 4. */
  pixels: Uint8Array;
  /** In frame pixels. Covers the whole frame when there is no margin. */
  framingBox: Rectangle;
};

/**
 * A defect that makes a character unreliable whatever its confidence. "partlyRead" means that the
 * pixels show more of its number than was read, such as small cents or a decimal mark.
 */
export type CharacterDefect = "blurred" | "cutOff" | "struckThrough" | "partlyRead";

export type TextCharacter = {
  /** One UTF-16 code unit of `TextLine.text`. */
  text: string;
  confidence: number;
  /** In frame pixels. */
  box: Rectangle;
  /** True for a digit printed smaller than the digits before it, such as the 90 in 49⁹⁰. */
  isSmall: boolean;
  defect: CharacterDefect | null;
};

export type TextLine = {
  text: string;
  /** In frame pixels. */
  box: Rectangle;
  /** From 0 to 1. */
  confidence: number;
  /** `characters[index]` describes `text[index]`. */
  characters: TextCharacter[];
};

export type TextRecognizer = {
  /** Idempotent. Called while the camera starts, so that the first scan does not wait for it. */
  loadModels(): Promise<void>;
  recognizeLines(frame: Frame): Promise<TextLine[]>;
};
