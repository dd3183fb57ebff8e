// Thai vowel and tone marks are combining characters too, but lie outside this block.
const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose into the form that people type. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ı: "i",
  ł: "l",
  đ: "d",
  ø: "o",
  ß: "ss",
  "’": "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join("")}]`, "g");

/** Folds case, accents and whitespace. Apply it to both the query and the searched text. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_DIACRITICS, "")
    .replace(REPLACED_CHARACTERS, (character) => CHARACTER_REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, " ")
    .trim();
}
