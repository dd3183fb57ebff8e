import type { Translation } from "../../translation";
import type { total as english } from "../en/total";

export const total: Translation<typeof english> = {};
