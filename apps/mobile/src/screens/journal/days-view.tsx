import { useJournalDays } from "@berapa/client/journal/use-journal-days";
import { useToday } from "@berapa/client/time/current-time";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { DayList, type DayListHandlers } from "@berapa/ui/journal/day-list";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import type { ReactElement } from "react";
import { ScanPrompt } from "../entries/scan-prompt";

export function DaysView(handlers: DayListHandlers): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { days, isLoading, loadMore } = useJournalDays();
  return (
    <DayList
      {...handlers}
      days={days}
      today={today}
      isLoading={isLoading}
      emptyState={
        <ScanPrompt
          icon={NotebookIcon}
          title={t("journal.empty.title")}
          message={t("journal.empty.message")}
        />
      }
      onLoadMore={loadMore}
    />
  );
}
