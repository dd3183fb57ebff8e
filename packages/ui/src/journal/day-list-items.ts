import type { Entry } from "@berapa/core/entries/entry";
import type { JournalDay } from "@berapa/core/journal/journal-days";
import { getSegmentPosition, type SegmentPosition } from "../primitives/card-segment";

export type DayListItem = { key: string } & (
  | { type: "heading"; day: JournalDay }
  | { type: "entry"; entry: Entry; position: SegmentPosition }
  | { type: "locked"; entryCount: number }
);

export function createDayListItems(day: JournalDay): DayListItem[] {
  const heading: DayListItem = { type: "heading", key: day.date, day };
  if (day.isLocked) {
    return [heading, { type: "locked", key: `${day.date}/locked`, entryCount: day.entryCount }];
  }
  const entryItems = day.entries.map((entry, index): DayListItem => {
    const position = getSegmentPosition(index, day.entries.length);
    return { type: "entry", key: entry.id, entry, position };
  });
  return [heading, ...entryItems];
}
