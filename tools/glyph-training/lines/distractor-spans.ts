import type { Random } from "../../tags/drawing/random";
import type { GetFont } from "./font-families";
import { createLineSpans, type LabelledSpan } from "./line-spans";
import {
  createCents,
  createInteger,
  createThousands,
  createWord,
  pickPrefix,
  pickSuffix,
  pickThaiWord,
} from "./vocabulary";

/** Stand-ins for logos, borders, product photos and other scripts. */
const CLUTTER_CHARACTERS = [..."★●■▲◆♥✿❖✔☎▌▐░▒▓█▚╔╣║│┼◐◢☕♣✂➤|||[]{}/\\_ΞΨθξضطعشمك"];
/** Keeps signs and small digits in the set, so that its heavier blur does not imply "other". */
const PRICE_LINE_PROBABILITY = 0.22;

/** Returns a line that invites false signs and false small digits, or else an ordinary line. */
export function createDistractorSpans(getFont: GetFont, random: Random): LabelledSpan[] {
  if (random.getBoolean(PRICE_LINE_PROBABILITY)) {
    return createLineSpans(getFont, random);
  }
  const texts = random.getBoolean(0.58) ? createNumberTexts(random) : createWordTexts(random);
  const perspective = random.getNumber(-0.15, 0.22);
  const tilt = random.getNumber(-0.3, 0.3);
  const maxJitter = random.pickItem([0, 0, 0.07]);
  // A crop omits neighbors, or cuts through them, which leaves a fragment of the line.
  const isFragment = random.getBoolean(0.5);
  const firstIndex = isFragment ? random.getInteger(0, texts.length - 1) : 0;
  const lastIndex = isFragment ? firstIndex + random.getInteger(0, 2) : texts.length;
  return texts.map((text, index) => {
    const position = (index + 0.5) / texts.length - 0.5;
    const height = 1 - perspective * position + random.getNumber(-maxJitter, maxJitter);
    return {
      text,
      font: getFont(text),
      glyphClass: /\d/.test(text) ? "fullDigit" : "other",
      height,
      rise: (1 - height) / 2 + tilt * position + random.getNumber(-maxJitter, maxJitter),
      isNeighbor: index < firstIndex || index > lastIndex,
    };
  });
}

function createNumberTexts(random: Random): string[] {
  const prefix = random.pickItem(["", "", "Rp", "Rp ", "Rp. ", pickPrefix(random)]);
  const suffix = random.pickItem(["", "", "", ",-", ".-", pickSuffix(random)]);
  const lastGroup = random.getBoolean(0.6) ? createThousands(random) : createCents(random);
  const digits = `${createInteger(random)}${random.pickItem([".", ",", ",", ""])}${lastGroup}`;
  return [prefix, ...digits, suffix].filter((text) => text !== "");
}

function createWordTexts(random: Random): string[] {
  if (random.getBoolean(0.25)) {
    return [pickThaiWord(random), pickThaiWord(random)];
  }
  if (random.getBoolean(0.25)) {
    return Array.from({ length: 4 }, () => random.pickItem(CLUTTER_CHARACTERS));
  }
  return [pickPrefix(random), ...createWord(random)];
}
