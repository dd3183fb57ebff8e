import type { Translation } from "../../translation";
import type { journal as english } from "../en/journal";

export const journal: Translation<typeof english> = {};
