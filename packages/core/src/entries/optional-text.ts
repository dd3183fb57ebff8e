const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Trims `text` and cuts it to `maxLength` without splitting a character. Blank text is null. */
export function normalizeOptionalText(text: string | null, maxLength: number): string | null {
  return text?.trim().slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, "") || null;
}
