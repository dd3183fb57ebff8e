const MIN_UNIT_FONT_SIZE = 11;

// Advance widths of IBM Plex Sans SemiBold in em. The lighter weights are no wider.
const DIGIT_WIDTH = 0.6;
const CHARACTER_WIDTHS: Record<string, number> = {
  ".": 0.3,
  ",": 0.3,
  "'": 0.3,
  "’": 0.3,
  " ": 0.24,
  "\u00a0": 0.24,
  "\u202f": 0.12,
  "%": 0.96,
  A: 0.68,
  B: 0.67,
  C: 0.65,
  D: 0.69,
  E: 0.6,
  F: 0.58,
  G: 0.72,
  H: 0.72,
  I: 0.43,
  J: 0.55,
  K: 0.68,
  L: 0.53,
  M: 0.82,
  N: 0.72,
  O: 0.72,
  P: 0.65,
  Q: 0.72,
  R: 0.67,
  S: 0.62,
  T: 0.58,
  U: 0.69,
  V: 0.64,
  W: 0.95,
  X: 0.66,
  Y: 0.64,
  Z: 0.6,
};

/** The width in points of an amount or a currency code, known before layout. */
export function calculateTextWidth(text: string, fontSize: number): number {
  let widthInEm = 0;
  for (const character of text) {
    widthInEm += CHARACTER_WIDTHS[character] ?? DIGIT_WIDTH;
  }
  return widthInEm * fontSize;
}

type TextRun = { text: string; fontSize: number };

/**
 * Font sizes at which `figure` followed by `unit` fits `availableWidth`. Both shrink in proportion,
 * except that the unit stays at MIN_UNIT_FONT_SIZE while the figure is larger than that.
 */
export function fitFontSizes(
  figure: TextRun,
  unit: TextRun,
  availableWidth: number,
): { figureFontSize: number; unitFontSize: number } {
  const figureWidthInEm = calculateTextWidth(figure.text, 1);
  const unitWidthInEm = calculateTextWidth(unit.text, 1);
  const scale =
    availableWidth / (figureWidthInEm * figure.fontSize + unitWidthInEm * unit.fontSize);
  if (scale >= 1) {
    return { figureFontSize: figure.fontSize, unitFontSize: unit.fontSize };
  }
  const uniformFontSize = availableWidth / (figureWidthInEm + unitWidthInEm);
  const unitFontSize = Math.max(
    unit.fontSize * scale,
    Math.min(MIN_UNIT_FONT_SIZE, uniformFontSize),
  );
  const figureFontSize = (availableWidth - unitWidthInEm * unitFontSize) / figureWidthInEm;
  return { figureFontSize, unitFontSize };
}
