import type { Translation } from "../../translation";
import type { currencies as english } from "../en/currencies";

export const currencies: Translation<typeof english> = {};
