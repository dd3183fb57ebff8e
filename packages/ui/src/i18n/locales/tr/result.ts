import type { Translation } from "../../translation";
import type { result as english } from "../en/result";

export const result: Translation<typeof english> = {};
