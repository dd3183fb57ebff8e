import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import type { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

export function useTranslate(): Translate {
  return useTranslation().t;
}
