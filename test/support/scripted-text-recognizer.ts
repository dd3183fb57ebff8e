import { createTextLine } from "@berapa/core/recognition/create-text-line";
import type { Rectangle } from "@berapa/core/recognition/geometry";
import type { CharacterDefect, TextLine } from "@berapa/core/recognition/text-recognizer";
import {
  createFakeTextRecognizer,
  type FakeTextRecognizer,
} from "@berapa/dev/fakes/fake-text-recognizer";

const DEFAULT_CONFIDENCE = 0.99;
/** The part of its row's width and height that a line covers. */
const LINE_SIZE_RATIO = 0.6;

export const DEFAULT_TAG_TEXT = "Rp 15.000";

export type ScriptedLine = string | { text: string; confidence?: number; defect?: CharacterDefect };

export type ScriptedTextRecognizer = FakeTextRecognizer & {
  /** Sets the result of every later scan. */
  setLines(...lines: ScriptedLine[]): void;
};

function convertLine(scriptedLine: ScriptedLine, box: Rectangle): TextLine {
  const options = typeof scriptedLine === "string" ? { text: scriptedLine } : scriptedLine;
  const { text, confidence = DEFAULT_CONFIDENCE, defect = null } = options;
  const line = createTextLine({ text, box, confidence });
  return { ...line, characters: line.characters.map((character) => ({ ...character, defect })) };
}

/** Lays `lines` out as centred rows of equal height inside `framingBox`. */
export function layOutLines(lines: ScriptedLine[], framingBox: Rectangle): TextLine[] {
  const rowHeight = framingBox.height / lines.length;
  const width = framingBox.width * LINE_SIZE_RATIO;
  const height = rowHeight * LINE_SIZE_RATIO;
  const x = framingBox.x + (framingBox.width - width) / 2;

  return lines.map((line, rowIndex) => {
    const y = framingBox.y + rowIndex * rowHeight + (rowHeight - height) / 2;
    return convertLine(line, { x, y, width, height });
  });
}

/** Ignores the frame's pixels. Reads DEFAULT_TAG_TEXT until `setLines` is called. */
export function createScriptedTextRecognizer(): ScriptedTextRecognizer {
  let currentLines: ScriptedLine[] = [DEFAULT_TAG_TEXT];

  return {
    ...createFakeTextRecognizer({
      loadModels: async () => {},
      recognizeLines: async (frame) => layOutLines(currentLines, frame.framingBox),
    }),
    setLines(...lines) {
      currentLines = lines;
    },
  };
}
