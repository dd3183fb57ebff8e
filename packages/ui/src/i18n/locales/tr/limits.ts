import type { Translation } from "../../translation";
import type { limits as english } from "../en/limits";

export const limits: Translation<typeof english> = {};
