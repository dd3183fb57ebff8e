import type { Translation } from "../../translation";
import type { paywall as english } from "../en/paywall";

export const paywall: Translation<typeof english> = {};
