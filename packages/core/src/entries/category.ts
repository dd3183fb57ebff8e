export const CATEGORIES = ["groceries", "food", "shopping", "transport", "other"] as const;

export type Category = (typeof CATEGORIES)[number];

/** The category of an entry for which the user chose none. */
export const DEFAULT_CATEGORY: Category = "other";
