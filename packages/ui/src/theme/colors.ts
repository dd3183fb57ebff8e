import type { Category } from "@berapa/core/entries/category";

export const LIGHT_COLORS = {
  background: "#f9f5ed",
  surface: "#ffffff",
  surfaceMuted: "#f0eadf",
  surfaceSelected: "#ffffff",
  border: "#e7e0d1",
  controlBorder: "#857a62",
  textPrimary: "#2f2c26",
  textSecondary: "#6a6456",
  /** Text and icons on `primary`, `error` and `cameraOverlay`. */
  textOnFill: "#ffffff",
  primary: "#4f6e52",
  primaryText: "#426045",
  primarySubtle: "#ebf0e5",
  warning: "#a87814",
  warningText: "#74561a",
  warningSubtle: "#f7ecd4",
  error: "#b3261e",
  errorText: "#b3261e",
  errorSubtle: "#f9e7e2",
  backdrop: "rgba(16, 14, 11, 0.55)",
  toastSurface: "#2f2c26",
  toastText: "#f9f5ed",
  toastAction: "#b9d6b1",
  cameraBackground: "#11100d",
  cameraOverlay: "rgba(24, 22, 18, 0.8)",
  cameraTextSecondary: "#d9d3c5",
  brandBackground: "#38503b",
  brandTag: "#fbe265",
  brandTagText: "#221f14",
  brandFrame: "#f9f5ed",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: "#1b1915",
  surface: "#25221c",
  surfaceMuted: "#2e2a23",
  surfaceSelected: "#474135",
  border: "#39342b",
  controlBorder: "#8a806a",
  textPrimary: "#f1ede4",
  textSecondary: "#aaa291",
  primary: "#5a7d5d",
  primaryText: "#a5c59d",
  primarySubtle: "#2a3327",
  warning: "#d2a23c",
  warningText: "#e8cf8e",
  warningSubtle: "#3a301b",
  error: "#cb4831",
  errorText: "#ff8f82",
  errorSubtle: "#3e241d",
  backdrop: "rgba(0, 0, 0, 0.65)",
  toastSurface: "#f1ede4",
  toastText: "#2f2c26",
  toastAction: "#426045",
};

export type ColorPair = { foreground: string; background: string };
export type CategoryColors = Record<Category, ColorPair>;

export const LIGHT_CATEGORY_COLORS: CategoryColors = {
  groceries: { foreground: "#4f6826", background: "#edf3df" },
  food: { foreground: "#8a500e", background: "#f9ebd9" },
  shopping: { foreground: "#86265f", background: "#f5dfeb" },
  transport: { foreground: "#195f8d", background: "#ddecf8" },
  other: { foreground: "#465565", background: "#e6eaee" },
};

export const DARK_CATEGORY_COLORS: CategoryColors = {
  groceries: { foreground: "#c9e096", background: "#38441f" },
  food: { foreground: "#f7c083", background: "#46331e" },
  shopping: { foreground: "#eea0cb", background: "#461f36" },
  transport: { foreground: "#8cc8f1", background: "#1f3646" },
  other: { foreground: "#adbdd0", background: "#2b333d" },
};
