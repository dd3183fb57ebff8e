import { readFileSync } from "node:fs";
import { create as parseFont } from "fontkit";
import {
  type FontFace,
  HELD_OUT_FONT_PACKAGES,
  registerFontPackage,
} from "../../tags/drawing/fonts";
import type { Random } from "../../tags/drawing/random";
import manifest from "../package.json";

type CoveredFace = { name: string; characters: Set<string> };

export type FontFamily = CoveredFace[];

/** Returns a canvas font that has every character of `text`. */
export type GetFont = (text: string) => string;

const FONT_PACKAGE_PATTERN = /^(@expo-google-fonts\/|@fontsource\/|dejavu-)/;

export function loadTrainingFamilies(): FontFamily[] {
  const packageNames = Object.keys(manifest.devDependencies);
  return packageNames.filter((name) => FONT_PACKAGE_PATTERN.test(name)).map(loadFamily);
}

/** Symbols that no held-out face has, such as the distractors' clutter, come from DejaVu. */
export function loadHeldOutFamilies(): FontFamily[] {
  const families = HELD_OUT_FONT_PACKAGES.map(loadFamily);
  const coveredCharacters = new Set(families.flat().flatMap((face) => [...face.characters]));
  const symbolFamily = loadFamily("dejavu-fonts-ttf").map(({ name, characters }) => ({
    name,
    characters: new Set([...characters].filter((character) => !coveredCharacters.has(character))),
  }));
  return [...families, symbolFamily];
}

function loadFamily(packageName: string): FontFamily {
  return registerFontPackage(packageName, import.meta.url).map(readCoverage);
}

function readCoverage({ name, path }: FontFace): CoveredFace {
  const font = parseFont(readFileSync(path));
  if (!("characterSet" in font)) {
    throw new TypeError(`Expected a single font, not a collection: ${path}`);
  }
  const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
  return { name, characters: new Set(codePoints.map((code) => String.fromCodePoint(code))) };
}

/** Picks one face for a line. Text that it lacks falls back to another family, as in print. */
export function pickLineFont(families: readonly FontFamily[], random: Random): GetFont {
  function pickFace(text: string): CoveredFace {
    const coveringFamilies = families
      .map((family) => family.filter((face) => coversText(face, text)))
      .filter((family) => family.length > 0);
    return random.pickItem(random.pickItem(coveringFamilies));
  }

  const lineFace = pickFace("0123456789");
  // The line's face stays in the list because a subset face has no digit to measure.
  return (text) =>
    coversText(lineFace, text)
      ? `"${lineFace.name}"`
      : `"${pickFace(text).name}", "${lineFace.name}"`;
}

function coversText(face: CoveredFace, text: string): boolean {
  return [...text].every((character) => face.characters.has(character));
}
