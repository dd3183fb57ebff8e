import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

/** Text in one font and size. Lengths are in units of the line's full digit height. */
export type TextSpan = {
  text: string;
  /** A canvas font family, or a comma-separated fallback list. */
  font: string;
  /** The height of a digit in this span; 1 by default. */
  height?: number;
  /** The distance of this span's baseline above the line's baseline. */
  rise?: number;
  /** The space before this span. */
  gap?: number;
  isUnderlined?: boolean;
  /** Starts where the previous span starts, as a currency sign under raised cents does. */
  isStacked?: boolean;
};

export type Glyph<Span> = { text: string; left: number; right: number; span: Span };

export type TextLayout<Span extends TextSpan = TextSpan> = { glyphs: Glyph<Span>[]; width: number };

/** Text is measured and drawn at this size, then scaled, so that hinting does not move glyphs. */
const FONT_SIZE = 100;
const UNDERLINE_OFFSET = 12;
const UNDERLINE_THICKNESS = 9;

const measuringContext = createCanvas(1, 1).getContext("2d");
const graphemeSegmenter = new Intl.Segmenter("en", { granularity: "grapheme" });

export function layOutText<Span extends TextSpan>(
  spans: readonly Span[],
  letterSpacing = 0,
): TextLayout<Span> {
  const glyphs: Glyph<Span>[] = [];
  let width = 0;
  let spanLeft = 0;
  for (const span of spans) {
    spanLeft = (span.isStacked ? spanLeft : width) + (span.gap ?? 0);
    const scale = selectFont(measuringContext, span);
    let left = spanLeft;
    for (const { segment: text } of graphemeSegmenter.segment(span.text)) {
      const advance = measuringContext.measureText(text).width * scale;
      const right = left + advance + letterSpacing * (span.height ?? 1);
      glyphs.push({ text, left, right, span });
      left = right;
    }
    width = Math.max(width, left);
  }
  return { glyphs, width };
}

export type TextPlacement = {
  left: number;
  baseline: number;
  digitHeight: number;
  /** Strokes each glyph in the context's `strokeStyle`; a fraction of the font size. */
  outlineWidth?: number;
};

export function drawLayout(
  context: SKRSContext2D,
  layout: TextLayout,
  { left, baseline, digitHeight, outlineWidth = 0 }: TextPlacement,
): void {
  for (const { text, span, ...glyph } of layout.glyphs) {
    context.save();
    const scale = selectFont(context, span);
    context.translate(left + glyph.left * digitHeight, baseline - (span.rise ?? 0) * digitHeight);
    context.scale(scale * digitHeight, scale * digitHeight);
    if (outlineWidth > 0) {
      context.lineJoin = "round";
      context.lineWidth = outlineWidth * FONT_SIZE;
      context.strokeText(text, 0, 0);
    }
    context.fillText(text, 0, 0);
    if (span.isUnderlined) {
      const underlineWidth = (glyph.right - glyph.left) / scale;
      context.fillRect(0, UNDERLINE_OFFSET, underlineWidth + 1, UNDERLINE_THICKNESS);
    }
    context.restore();
  }
}

/** Draws one span and returns its width in pixels. */
export function drawText(context: SKRSContext2D, span: TextSpan, placement: TextPlacement): number {
  const layout = layOutText([span]);
  drawLayout(context, layout, placement);
  return layout.width * placement.digitHeight;
}

/** Sets the context's font, and returns the factor from its pixels to layout units. */
function selectFont(context: SKRSContext2D, span: TextSpan): number {
  context.font = `${FONT_SIZE}px ${span.font}`;
  // An 8 has the full digit height in fonts with old-style numerals too.
  return (span.height ?? 1) / context.measureText("8").actualBoundingBoxAscent;
}
