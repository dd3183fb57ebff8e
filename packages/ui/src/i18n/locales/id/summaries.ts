import type { Translation } from "../../translation";
import type { summaries as english } from "../en/summaries";

export const summaries: Translation<typeof english> = {};
