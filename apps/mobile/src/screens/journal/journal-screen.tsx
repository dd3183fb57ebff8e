import type { Entry } from "@berapa/core/entries/entry";
import type { DayListHandlers } from "@berapa/ui/journal/day-list";
import { JournalHeader, type JournalView } from "@berapa/ui/journal/journal-header";
import { Screen } from "@berapa/ui/shell/screen";
import { useBackButton } from "@berapa/ui/shell/use-back-button";
import { useIsFocused, useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { EntryEditor } from "../entries/entry-editor";
import { useDeleteEntry } from "../entries/use-delete-entry";
import { DaysView } from "./days-view";
import { SearchView } from "./search-view";
import { SessionsView } from "./sessions-view";

export function JournalScreen(): ReactElement {
  const router = useRouter();
  const isFocused = useIsFocused();
  const deleteEntry = useDeleteEntry();
  const [view, setView] = useState<JournalView>("days");
  const [query, setQuery] = useState<string | null>(null);
  const [editedEntry, setEditedEntry] = useState<Entry | null>(null);
  useBackButton(isFocused && query !== null, () => setQuery(null));

  const handlers: DayListHandlers = {
    onEditEntry: setEditedEntry,
    onDeleteEntry: deleteEntry,
    onUnlock: () => router.navigate("/paywall?reason=history"),
  };

  function renderView(): ReactElement {
    if (query?.trim()) {
      return <SearchView query={query} {...handlers} />;
    }
    return view === "days" ? (
      <DaysView {...handlers} />
    ) : (
      <SessionsView onUnlock={handlers.onUnlock} />
    );
  }

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      hasSideMargins={false}
      header={
        <JournalHeader view={view} query={query} onChangeView={setView} onChangeQuery={setQuery} />
      }
    >
      {renderView()}
      {editedEntry && <EntryEditor entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Screen>
  );
}
