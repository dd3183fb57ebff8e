import type { JournalSession } from "@berapa/core/journal/journal-session";
import { useDateLabels } from "../entries/use-date-labels";
import { NO_BREAK_SPACE } from "../i18n/number-formatters";
import { useTranslate } from "../i18n/use-translate";

type SessionLabels = { title: string; subtitle: string };

export function useSessionLabels(journalSession: JournalSession, today: string): SessionLabels {
  const t = useTranslate();
  const { getRangeLabel } = useDateLabels(today);
  const count = journalSession.isLocked ? journalSession.entryCount : journalSession.entries.length;
  const countLabel = t("common.entryCount", { count }).replace(" ", NO_BREAK_SPACE);
  return {
    title: journalSession.session.name ?? t("journal.session.unnamed"),
    subtitle: `${getRangeLabel(journalSession.dateRange)} · ${countLabel}`,
  };
}
