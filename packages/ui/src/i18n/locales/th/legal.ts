import type { Translation } from "../../translation";
import type { legal as english } from "../en/legal";

export const legal: Translation<typeof english> = {};
