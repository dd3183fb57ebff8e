import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { createCanvas } from "@napi-rs/canvas";
import { decodeFrame } from "./decode-frame";
import { drawLabel } from "./draw-label";
import { capturePhoto } from "./drawing/camera-effects";
import { createRandom } from "./drawing/random";
import type { TextLayout } from "./drawing/text-layout";
import { layOutPrice } from "./printed-price";
import { DEFAULT_TAG, type TagDescription, type TagOptions } from "./tag-description";
import { getTagFont } from "./tag-fonts";

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 320;
/** The largest fraction of the frame's width or height that a price may span. */
const MAX_PRICE_EXTENT = 0.88;
const CAMERA = { lightFalloff: 0.15, noiseAmplitude: 5, jpegQuality: 85 };

/** Returns a 640×320 frame whose framing box is the whole frame. */
export function renderTag(options: TagOptions): Promise<Frame> {
  return decodeFrame(renderTagJpeg(options));
}

export function renderTagJpeg(options: TagOptions): Buffer {
  const tag = { ...DEFAULT_TAG, ...options };
  const random = createRandom(tag.seed);
  const price = layOutPrice(tag.price, getTagFont(tag.faceName));
  const angle = (tag.tiltDegrees * Math.PI) / 180;
  const digitHeight = Math.min(
    tag.digitHeightRatio * FRAME_HEIGHT,
    getMaxDigitHeight(price.width, angle),
  );

  const scene = createCanvas(FRAME_WIDTH, FRAME_HEIGHT);
  const context = scene.getContext("2d");
  context.fillStyle = tag.colors.surroundings;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  const anchor = getAnchor(price, tag.cutOff);
  context.translate(anchor.frameX, FRAME_HEIGHT / 2);
  context.rotate(angle);
  context.scale(digitHeight, digitHeight);
  context.translate(-anchor.priceX, 0.5);
  drawLabel(context, tag, price, random);

  const blurRadius = tag.blurRatio * digitHeight;
  return capturePhoto(scene, { ...CAMERA, exposure: tag.exposure, blurRadius }, random);
}

function getMaxDigitHeight(priceWidth: number, angle: number): number {
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  const widthLimit = FRAME_WIDTH / (priceWidth * cos + sin);
  const heightLimit = FRAME_HEIGHT / (priceWidth * sin + cos);
  return MAX_PRICE_EXTENT * Math.min(widthLimit, heightLimit);
}

/** Returns a position along the price and the frame column at which it is drawn. */
function getAnchor(
  price: TextLayout,
  cutOff: TagDescription["cutOff"],
): { priceX: number; frameX: number } {
  if (cutOff === null) {
    return { priceX: price.width / 2, frameX: FRAME_WIDTH / 2 };
  }
  const digits = price.glyphs.filter((glyph) => /\d/.test(glyph.text));
  const isLeft = cutOff.edge === "left";
  const cutDigit = digits.at(isLeft ? cutOff.hiddenDigitCount : -1 - cutOff.hiddenDigitCount);
  if (cutDigit === undefined) {
    throw new RangeError(`hiddenDigitCount must be below the digit count, ${digits.length}`);
  }
  return { priceX: (cutDigit.left + cutDigit.right) / 2, frameX: isLeft ? 0 : FRAME_WIDTH };
}
