import type { Entry } from "@berapa/core/entries/entry";
import { type ReactElement, useRef } from "react";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { getSegmentPosition } from "../primitives/card-segment";
import { PagedList, type PagedListOptions } from "./paged-list";
import { type EntryHandlers, SwipeableEntryRow } from "./swipeable-entry-row";
import { useDateLabels } from "./use-date-labels";

type EntryListProps = PagedListOptions & EntryHandlers & { entries: Entry[]; today: string };

/** The entries of one session in one card. A row names its date unless that is `today`. */
export function EntryList({
  entries,
  today,
  onEditEntry,
  onDeleteEntry,
  ...listOptions
}: EntryListProps): ReactElement {
  const { getShortLabel } = useDateLabels(today);
  const lastSwipedRowRef = useRef<SwipeableMethods>(null);
  return (
    <PagedList
      {...listOptions}
      items={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry, index }) => (
        <SwipeableEntryRow
          entry={entry}
          lastSwipedRowRef={lastSwipedRowRef}
          position={getSegmentPosition(index, entries.length)}
          dateLabel={entry.localDate === today ? undefined : getShortLabel(entry.localDate)}
          onEditEntry={onEditEntry}
          onDeleteEntry={onDeleteEntry}
        />
      )}
    />
  );
}
