import { useIsPro } from "@berapa/client/billing/entitlement-status";
import { useJournalSearch } from "@berapa/client/journal/use-journal-search";
import { useSettings } from "@berapa/client/settings/use-settings";
import { useToday } from "@berapa/client/time/current-time";
import { TotalsCard } from "@berapa/ui/entries/totals-card";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { DayList, type DayListHandlers } from "@berapa/ui/journal/day-list";
import { LockedRow } from "@berapa/ui/journal/locked-row";
import { EmptyState } from "@berapa/ui/states/empty-state";
import { useAnnouncement } from "@berapa/ui/states/use-announcement";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactElement, useMemo, useState } from "react";

/** A one-letter query can match the whole journal, so the list receives it in batches. */
const DAY_BATCH_SIZE = 30;

type SearchViewProps = DayListHandlers & { query: string };

export function SearchView({ query, ...handlers }: SearchViewProps): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const isPro = useIsPro();
  const { showUsd } = useSettings();
  const [visibleDayCount, setVisibleDayCount] = useState(DAY_BATCH_SIZE);
  const categoryLabels = useMemo(() => t("common.categories", { returnObjects: true }), [t]);
  const { days = [], totals = null } = useJournalSearch(query, categoryLabels) ?? {};
  const matchCountLabel = totals && t("journal.search.matchCount", { count: totals.entryCount });
  useAnnouncement(matchCountLabel);

  function loadMore(): void {
    if (visibleDayCount < days.length) {
      setVisibleDayCount(visibleDayCount + DAY_BATCH_SIZE);
    }
  }

  return (
    <DayList
      {...handlers}
      days={days.slice(0, visibleDayCount)}
      today={today}
      isLoading={totals === null}
      header={
        <>
          {days.length > 0 && (
            <TotalsCard
              label={matchCountLabel ?? t("common.loading")}
              totals={totals}
              showUsd={showUsd}
            />
          )}
          {!isPro && (
            <LockedRow title={t("journal.search.lockedTitle")} onUnlock={handlers.onUnlock} />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={MagnifyingGlassIcon}
          title={t("journal.search.noMatchTitle")}
          message={t("journal.search.noMatchMessage")}
        />
      }
      onLoadMore={loadMore}
    />
  );
}
