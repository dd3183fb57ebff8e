import { useIsPro } from "@berapa/client/billing/entitlement-status";
import { useJournalSearch } from "@berapa/client/journal/use-journal-search";
import { useToday } from "@berapa/client/time/current-time";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { DayList, type DayListHandlers } from "@berapa/ui/journal/day-list";
import { SearchSummary } from "@berapa/ui/journal/search-summary";
import { EmptyState } from "@berapa/ui/states/empty-state";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";

/** A one-letter query can match the whole journal, so the list receives it in batches. */
const DAY_BATCH_SIZE = 30;

type SearchViewProps = DayListHandlers & { query: string };

export function SearchView({ query, ...handlers }: SearchViewProps): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const isPro = useIsPro();
  const [visibleDayCount, setVisibleDayCount] = useState(DAY_BATCH_SIZE);
  const categoryLabels = useMemo(() => t("common.categories", { returnObjects: true }), [t]);
  const { days = [], totals = null } = useJournalSearch(query, categoryLabels) ?? {};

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
      header={
        <SearchSummary totals={totals} isHistoryLocked={!isPro} onUnlock={handlers.onUnlock} />
      }
      emptyState={totals && <NoMatchState />}
      onLoadMore={loadMore}
    />
  );
}

function NoMatchState(): ReactElement {
  const t = useTranslate();
  // The wrapper stops EmptyState from centring itself behind the keyboard.
  return (
    <View>
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t("journal.search.noMatchTitle")}
        message={t("journal.search.noMatchMessage")}
      />
    </View>
  );
}
