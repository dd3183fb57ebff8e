import type { ReactNode } from "react";
import { useLocale } from "../i18n/locale";
import { detectScript, type Script } from "../theme/typography";

/** Inspects `content` too, because a note or a session name can be Thai in any app language. */
export function useScript(content: ReactNode): Script {
  const { languageCode } = useLocale();
  if (languageCode === "th") {
    return "thai";
  }
  return typeof content === "string" ? detectScript(content) : "latin";
}
