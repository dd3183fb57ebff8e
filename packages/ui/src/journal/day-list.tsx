import type { JournalDay } from "@berapa/core/journal/journal-days";
import type { ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { CompactTotal } from "../entries/compact-total";
import { PagedList, type PagedListOptions } from "../entries/paged-list";
import { type EntryHandlers, SwipeableEntryRow } from "../entries/swipeable-entry-row";
import { useDateLabels } from "../entries/use-date-labels";
import { useTranslate } from "../i18n/use-translate";
import { SectionHeader } from "../primitives/section-header";
import { SPACE } from "../theme/tokens";
import { createDayListItems, type DayListItem } from "./day-list-items";
import { LockedRow } from "./locked-row";

export type DayListHandlers = EntryHandlers & { onUnlock(): void };

type DayListProps = PagedListOptions & DayListHandlers & { days: JournalDay[]; today: string };

export function DayList({
  days,
  today,
  onEditEntry,
  onDeleteEntry,
  onUnlock,
  ...listOptions
}: DayListProps): ReactElement {
  const t = useTranslate();
  const { getDayHeading } = useDateLabels(today);
  const lastSwipedRowRef = useRef<SwipeableMethods>(null);
  const items = useMemo(() => days.flatMap(createDayListItems), [days]);

  function renderItem({ item, index }: ListRenderItemInfo<DayListItem>): ReactElement {
    switch (item.type) {
      case "heading":
        return (
          <SectionHeader
            title={getDayHeading(item.day.date)}
            trailing={
              !item.day.isLocked && (
                <CompactTotal totals={item.day.totals} size="caption" color="textSecondary" />
              )
            }
            style={index === 0 && styles.firstHeading}
          />
        );
      case "entry":
        return (
          <SwipeableEntryRow
            entry={item.entry}
            lastSwipedRowRef={lastSwipedRowRef}
            position={item.position}
            onEditEntry={onEditEntry}
            onDeleteEntry={onDeleteEntry}
          />
        );
      case "locked":
        return (
          <LockedRow
            title={t("journal.locked.dayTitle", { count: item.entryCount })}
            onUnlock={onUnlock}
          />
        );
    }
  }

  return (
    <PagedList
      {...listOptions}
      items={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({ firstHeading: { paddingTop: SPACE.xxs } });
