import type { GlyphClass } from "@berapa/ocr/glyphs/glyph-classes";
import type { Random } from "../../tags/drawing/random";
import type { TextSpan } from "../../tags/drawing/text-layout";
import type { GetFont } from "./font-families";
import {
  createCents,
  createInteger,
  createThousands,
  createWord,
  pickPrefix,
  pickSign,
  pickSuffix,
} from "./vocabulary";

/** A `glyphClass` of null excludes the span from the loss. */
export type LabelledSpan = TextSpan & { glyphClass: GlyphClass | null; isNeighbor?: boolean };

type SpanContent = Omit<LabelledSpan, "font">;

const SMALL_DIGIT_HEIGHT_RANGE = [0.28, 0.78] as const;

/** Returns the spans of one random line: usually a price, with or without text beside it. */
export function createLineSpans(getFont: GetFont, random: Random): LabelledSpan[] {
  return createLineContent(random).map((span) => ({ ...span, font: getFont(span.text) }));
}

function createLineContent(random: Random): SpanContent[] {
  if (random.getBoolean(0.04)) {
    return [createWordSpan(random), { ...createWordSpan(random), gap: 0.4 }];
  }
  if (random.getBoolean(0.05)) {
    return [createAffix(pickSuffix(random), random)];
  }
  const prefix = random.getBoolean(0.5) ? [createSizedAffix(pickPrefix(random), random)] : [];
  const hasSuffix = random.getBoolean(prefix.length > 0 ? 0.15 : 0.7);
  const suffix = hasSuffix ? [createSizedAffix(pickSuffix(random), random)] : [];
  const spans = [...prefix, ...createNumber(random), ...suffix];
  const separator = { text: " ", glyphClass: "other", isNeighbor: true } as const;
  if (random.getBoolean(0.25)) {
    spans.unshift(createNeighbor(random), { ...separator, gap: random.getNumber(0, 0.7) });
  }
  if (random.getBoolean(0.2)) {
    spans.push({ ...separator, gap: random.getNumber(0, 0.7) }, createNeighbor(random));
  }
  return spans;
}

function createWordSpan(random: Random): SpanContent {
  return { text: createWord(random), glyphClass: "other" };
}

function createNeighbor(random: Random): SpanContent {
  // The digits of another number are neither this price's full digits nor its small ones.
  const content = random.getBoolean(0.15)
    ? { text: createInteger(random), glyphClass: null }
    : createWordSpan(random);
  const height = random.getBoolean(0.4) ? 1 : random.getNumber(0.2, 1.25);
  const rise = Math.max(0, 1 - height) * random.getNumber(0, 1);
  return { ...content, height, rise, isNeighbor: true };
}

/** Returns either a currency sign or `negativeText`. */
function createAffix(negativeText: string, random: Random): SpanContent {
  if (random.getBoolean(0.42)) {
    return { text: negativeText, glyphClass: "other" };
  }
  const sign = pickSign(random);
  return { text: sign, glyphClass: sign };
}

function createSizedAffix(negativeText: string, random: Random): SpanContent {
  const height = random.getBoolean(0.5) ? 1 : random.getNumber(0.33, 0.9);
  const rise = (1 - height) * random.pickItem([0, 0, 0, 1, 1, 0.5]);
  return { ...createAffix(negativeText, random), height, rise, gap: pickAffixGap(random) };
}

function pickAffixGap(random: Random): number {
  return random.getBoolean(0.6) ? random.getNumber(-0.02, 0.08) : random.getNumber(0.08, 0.5);
}

function createNumber(random: Random): SpanContent[] {
  const [groupMark, decimalMark] = random.getBoolean(0.5) ? [".", ","] : [",", "."];
  const integer = random.getBoolean(0.03) ? "0" : createInteger(random);
  const hasSmallDigits = random.getBoolean(0.42);
  const isGrouped = random.getBoolean(hasSmallDigits ? 0.08 : 0.3);
  const wholePart = isGrouped ? `${integer}${groupMark}${createThousands(random)}` : integer;
  const fullDigits = { glyphClass: "fullDigit", gap: pickAffixGap(random) } as const;
  if (hasSmallDigits) {
    return [{ ...fullDigits, text: wholePart }, ...createSmallDigits(decimalMark, random)];
  }
  const hasCents = random.getBoolean(isGrouped ? 0.2 : 0.5);
  const fraction = hasCents ? `${decimalMark}${createCents(random)}` : "";
  return [{ ...fullDigits, text: `${wholePart}${fraction}` }];
}

function createSmallDigits(separator: string, random: Random): SpanContent[] {
  const digits = random.getBoolean(0.8) ? createCents(random) : createThousands(random);
  const height = random.getNumber(...SMALL_DIGIT_HEIGHT_RANGE);
  const isRaised = random.getBoolean(0.68);
  const separatorStyle = random.pickItem(["none", "none", "none", "small", "small", "baseline"]);
  const spans: SpanContent[] = [];
  if (separatorStyle === "baseline") {
    spans.push({ text: separator, glyphClass: "other", height: random.getNumber(height, 1) });
  } else if (separatorStyle === "none" && random.getBoolean(0.04)) {
    spans.push({ text: "€", glyphClass: "€", height, rise: 1 - height });
  }
  spans.push({
    text: separatorStyle === "small" ? `${separator}${digits}` : digits,
    glyphClass: "smallDigit",
    height,
    rise: isRaised ? (1 - height) * random.getNumber(0.8, 1.12) : 0,
    gap: random.getNumber(-0.06, 0.18),
    isUnderlined: isRaised && random.getBoolean(0.15),
  });
  if (height < 0.62 && random.getBoolean(0.42)) {
    const stackedHeight = random.getNumber(0.6, 1) * Math.min(0.48, 0.88 - height);
    spans.push({
      ...createAffix(pickSuffix(random), random),
      height: stackedHeight,
      rise: isRaised ? 0 : 1 - stackedHeight,
      gap: random.getNumber(0, 0.7 * height),
      isStacked: true,
    });
  }
  return spans;
}
