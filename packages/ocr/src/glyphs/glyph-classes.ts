/** The currency signs that the glyph classifier names. Each class is the sign's own text. */
export const SIGN_CLASSES = ["฿", "₺", "€", "£", "₫", "₹", "₩", "₱", "₽", "$", "¥", "บาท"] as const;

/** In the order of the classifier's output. A change to this list requires retraining. */
export const GLYPH_CLASSES = ["other", "fullDigit", "smallDigit", ...SIGN_CLASSES] as const;

export type SignClass = (typeof SIGN_CLASSES)[number];

export type GlyphClass = (typeof GLYPH_CLASSES)[number];
