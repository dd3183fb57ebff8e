import type { Translation } from "../../translation";
import type { rates as english } from "../en/rates";

export const rates: Translation<typeof english> = {};
