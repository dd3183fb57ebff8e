import type { FontFamily } from "./font-assets";

export type FontWeight = "regular" | "medium" | "semibold" | "bold";
export type Script = "latin" | "thai";

export const FONT_FAMILIES: Record<Script, Record<FontWeight, FontFamily>> = {
  latin: {
    regular: "IBMPlexSans_400Regular",
    medium: "IBMPlexSans_500Medium",
    semibold: "IBMPlexSans_600SemiBold",
    bold: "IBMPlexSans_700Bold",
  },
  thai: {
    regular: "IBMPlexSansThai_400Regular",
    medium: "IBMPlexSansThai_500Medium",
    semibold: "IBMPlexSansThai_600SemiBold",
    bold: "IBMPlexSansThai_600SemiBold",
  },
};

const TEXT_VARIANTS = {
  display: { fontSize: 29, lineHeight: 36, weight: "semibold" },
  title: { fontSize: 24, lineHeight: 31, weight: "semibold" },
  heading: { fontSize: 18, lineHeight: 24, weight: "semibold" },
  body: { fontSize: 16, lineHeight: 22, weight: "regular" },
  button: { fontSize: 16, lineHeight: 21, weight: "semibold" },
  rowTitle: { fontSize: 15, lineHeight: 20, weight: "semibold" },
  bodySmall: { fontSize: 14.5, lineHeight: 21, weight: "regular" },
  label: { fontSize: 13, lineHeight: 18, weight: "medium" },
  caption: { fontSize: 12.5, lineHeight: 17, weight: "regular" },
  labelSmall: { fontSize: 11, lineHeight: 15, weight: "medium" },
  sectionHeader: { fontSize: 11, lineHeight: 15, weight: "bold" },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
type FontStyle = { fontFamily: FontFamily; fontSize: number; lineHeight: number };

/** Ascent plus descent of Plex Sans Thai, in em. A shorter line clips stacked tone marks. */
const THAI_LINE_HEIGHT_RATIO = 1.65;
const THAI_CHARACTER = /[\u0e01-\u0e3a\u0e40-\u0e5b]/;

/** The baht sign (U+0E3F) alone does not make `text` Thai: Plex Sans has that glyph. */
export function detectScript(text: string): Script {
  return THAI_CHARACTER.test(text) ? "thai" : "latin";
}

export function getFontStyle(variant: TextVariant, script: Script, weight?: FontWeight): FontStyle {
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  return {
    fontFamily: FONT_FAMILIES[script][weight ?? defaultWeight],
    fontSize,
    lineHeight: script === "thai" ? Math.ceil(fontSize * THAI_LINE_HEIGHT_RATIO) : lineHeight,
  };
}
