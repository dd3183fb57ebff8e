import type { Translation } from "../../translation";
import type { recovery as english } from "../en/recovery";

export const recovery: Translation<typeof english> = {};
