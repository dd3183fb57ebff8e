import { HELD_OUT_FONT_PACKAGES, registerFontPackage } from "./drawing/fonts";

/** Between them, these have every character of a tag, so that no system font is used. */
const FALLBACK_FACES = ["IBMPlexSans_600SemiBold", "IBMPlexSansThai_600SemiBold"];

const faceNames = HELD_OUT_FONT_PACKAGES.flatMap((packageName) =>
  registerFontPackage(packageName, import.meta.url).map((face) => face.name),
);

/** Returns the canvas font list for a face such as "Rubik_700Bold". */
export function getTagFont(faceName: string): string {
  if (!faceNames.includes(faceName)) {
    throw new RangeError(`faceName is not in HELD_OUT_FONT_PACKAGES: ${faceName}`);
  }
  return [faceName, ...FALLBACK_FACES].join(", ");
}
