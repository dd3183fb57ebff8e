import { describe, expect, it } from "vitest";
import { THEMES } from "./theme";

// WCAG 2.2 level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** A translucent `color` is composited over white, the brightest camera image. */
function parseChannels(color) {
  if (color.startsWith("#")) {
    return color.match(/\w\w/g).map((hexByte) => Number.parseInt(hexByte, 16));
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha));
}

function calculateLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it("calculates a contrast of 21 for black on white", () => {
  expect(calculateContrast("#000000", "#ffffff")).toBeCloseTo(21);
});

describe.each(Object.values(THEMES))(
  "$colorScheme theme",
  ({ colors, categoryColors, toneColors }) => {
    const textOnSurfaces = [
      "textPrimary",
      "textSecondary",
      "primaryText",
      "warningText",
      "errorText",
    ].flatMap((text) =>
      ["background", "surface", "surfaceMuted", "primarySubtle"].map((surface) => [text, surface]),
    );

    it.each([
      ...textOnSurfaces,
      ["textPrimary", "surfaceSelected"],
      ["textOnFill", "primary"],
      ["textOnFill", "error"],
      ["textOnFill", "cameraOverlay"],
      ["cameraTextSecondary", "cameraOverlay"],
      ["toastText", "toastSurface"],
      ["toastAction", "toastSurface"],
      ["brandTagText", "brandTag"],
    ])("has text contrast for %s on %s", (foreground, background) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    it.each(Object.entries({ ...categoryColors, ...toneColors }))(
      "has text contrast in the %s pair",
      (_name, { foreground, background }) => {
        expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    it.each([
      ["controlBorder", "background"],
      ["controlBorder", "surface"],
      ["primary", "surfaceMuted"],
      ["warning", "surfaceMuted"],
      ["error", "surfaceMuted"],
    ])("has control contrast for %s on %s", (foreground, background) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTROL_CONTRAST,
      );
    });
  },
);
