import { type PlanarImage, sampleRegion } from "@berapa/ocr/image/sample-region";
import { decodeFrame } from "../../tags/decode-frame";
import { type CameraEffects, capturePhoto } from "../../tags/drawing/camera-effects";
import type { Random } from "../../tags/drawing/random";
import { layOutText, type TextLayout } from "../../tags/drawing/text-layout";
import { drawLineScene, SCENE_MARGIN } from "./draw-line-scene";
import { type FontFamily, pickLineFont } from "./font-families";
import { labelSteps } from "./label-steps";
import type { LineSet } from "./line-sets";
import type { LabelledSpan } from "./line-spans";

/** `labels` has one entry per time step. */
export type RenderedLine = { image: PlanarImage; labels: number[] };

const INPUT_HEIGHT = 48;
const STEP_WIDTH = 8;
const MIN_STEP_COUNT = 3;
const MAX_DIGIT_HEIGHT_RATIO = 0.94;
/** In pixels. A smaller glyph is illegible, and its label would teach the head to guess. */
const MIN_GLYPH_HEIGHT = 9;

/** Renders a random line and crops it as loosely and inexactly as the detector does. */
export async function renderLine(
  families: readonly FontFamily[],
  { createSpans, minDigitHeightRatio, maxPaddingRatios, maxBlurRatio, isWorn }: LineSet,
  random: Random,
): Promise<RenderedLine> {
  const getFont = pickLineFont(families, random);
  const spans = createSpans(getFont, random);
  const layout = layOutText(spans, random.getBoolean(0.4) ? random.getNumber(-0.08, 0.15) : 0);
  const priceSpans = spans.filter((span) => !span.isNeighbor);
  const minSpanHeight = Math.min(...priceSpans.map((span) => span.height ?? 1));
  const digitHeight = Math.max(MIN_GLYPH_HEIGHT / minSpanHeight, 2 ** random.getNumber(3.6, 6));
  const stretch = random.getBoolean(0.5) ? random.getNumber(0.55, 1.25) : 1;
  const scale = { x: digitHeight * stretch, y: digitHeight };

  const scene = drawLineScene({ layout, scale, getFont, isWorn }, random);
  const maxBlurRadius = maxBlurRatio * minSpanHeight * Math.min(scale.x, scale.y);
  const effects = pickCameraEffects(maxBlurRadius, random);
  const frame = await decodeFrame(capturePhoto(scene, effects, random));

  const height = 1 / random.getNumber(minDigitHeightRatio, MAX_DIGIT_HEIGHT_RATIO);
  const maxPadding = (height / stretch) * random.pickItem(maxPaddingRatios);
  const { left, width } = pickHorizontalCrop(layout, maxPadding, random);
  const verticalOffset = (height - 0.9) * random.getNumber(-0.22, 0.22);
  const region = {
    center: {
      x: (SCENE_MARGIN.x + left + width / 2) * scale.x,
      y: (SCENE_MARGIN.y + 0.5 + verticalOffset) * scale.y,
    },
    width: width * scale.x,
    height: height * scale.y,
    angle: random.getBoolean(0.6) ? random.getNumber(-0.4, 0.4) / Math.max(2.5, width) : 0,
  };
  const inputWidth = (INPUT_HEIGHT * region.width) / region.height;
  const stepCount = Math.max(MIN_STEP_COUNT, Math.round(inputWidth / STEP_WIDTH));
  const grid = { left, stepWidth: width / stepCount, stepCount };
  // A sign above or below small digits shares their time steps, which are labelled as digits.
  const inlineGlyphs = layout.glyphs.filter((glyph) => !glyph.span.isStacked);
  return {
    image: sampleRegion(frame, region, { width: stepCount * STEP_WIDTH, height: INPUT_HEIGHT }),
    labels: labelSteps(inlineGlyphs, grid),
  };
}

function pickCameraEffects(maxBlurRadius: number, random: Random): CameraEffects {
  return {
    blurRadius: random.getNumber(0, random.getBoolean(0.3) ? maxBlurRadius : maxBlurRadius / 2),
    exposure: random.getBoolean(0.3) ? random.getNumber(0.4, 1) : 1,
    lightFalloff: random.getNumber(-0.15, 0.3),
    noiseAmplitude: random.getNumber(0, 10),
    jpegQuality: random.getInteger(40, 95),
  };
}

/** Returns the crop's extent in layout units: the price or the whole line, with padding. */
function pickHorizontalCrop(
  layout: TextLayout<LabelledSpan>,
  maxPadding: number,
  random: Random,
): { left: number; width: number } {
  function pickPadding(): number {
    return Math.min(SCENE_MARGIN.x, random.getNumber(0, maxPadding));
  }

  const includesNeighbors = random.getBoolean(0.3);
  const glyphs = layout.glyphs.filter((glyph) => includesNeighbors || !glyph.span.isNeighbor);
  const left = Math.min(...glyphs.map((glyph) => glyph.left)) - pickPadding();
  const right = Math.max(...glyphs.map((glyph) => glyph.right)) + pickPadding();
  return { left, width: right - left };
}
