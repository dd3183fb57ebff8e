import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, dirname, extname, join } from "node:path";
import { GlobalFonts } from "@napi-rs/canvas";

/** One weight and style of a family. `name` is its canvas font family. */
export type FontFace = { name: string; path: string };

/** The families of rendered tags. The glyph classifier is never trained on them. */
export const HELD_OUT_FONT_PACKAGES = [
  "@expo-google-fonts/barlow-condensed",
  "@expo-google-fonts/domine",
  "@expo-google-fonts/ibm-plex-sans",
  "@expo-google-fonts/ibm-plex-sans-thai",
  "@expo-google-fonts/prompt",
  "@expo-google-fonts/rubik",
  "@expo-google-fonts/space-mono",
];

const FONT_FILE_PATTERN = /\.(ttf|woff2)$/;
const EXCLUDED_FACE_PATTERN = /Thin|ExtraLight|Math|-[12]00-/;

/** Registers the faces of a font package, as resolved from the module at `importerUrl`. */
export function registerFontPackage(packageName: string, importerUrl: string): FontFace[] {
  const directory = dirname(createRequire(importerUrl).resolve(`${packageName}/package.json`));
  const faces = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => FONT_FILE_PATTERN.test(file) && !EXCLUDED_FACE_PATTERN.test(file))
    .sort()
    .map((file) => ({ name: basename(file, extname(file)), path: join(directory, file) }));
  for (const face of faces) {
    GlobalFonts.registerFromPath(face.path, face.name);
  }
  return faces;
}
