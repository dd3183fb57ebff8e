import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { LoadingState } from "../states/loading-state";
import { SPACE } from "../theme/tokens";

const KEYBOARD_PROPS = {
  keyboardDismissMode: "on-drag",
  keyboardShouldPersistTaps: "handled",
} as const;

export type PagedListOptions = {
  /** Scrolls with the rows, and also precedes `emptyState`. */
  header?: ReactNode;
  /** Follows the last row. */
  footer?: ReactNode;
  emptyState?: ReactNode;
  isLoading?: boolean;
  onLoadMore?(): void;
};

type PagedListProps<Item> = PagedListOptions &
  Pick<FlashListProps<Item>, "renderItem" | "keyExtractor" | "getItemType"> & { items: Item[] };

/** A virtualised list that fills a Screen with no side margins. */
export function PagedList<Item>({
  items,
  header,
  footer,
  emptyState,
  isLoading = false,
  onLoadMore,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const headerView = header ? <View style={styles.header}>{header}</View> : null;

  if (items.length === 0) {
    return (
      <ScrollView {...KEYBOARD_PROPS} contentContainerStyle={[styles.content, styles.emptyContent]}>
        {headerView}
        {isLoading ? <LoadingState /> : emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...KEYBOARD_PROPS}
      {...listProps}
      data={items}
      ListHeaderComponent={headerView}
      ListFooterComponent={
        <View style={styles.footer}>{isLoading ? <LoadingState /> : footer}</View>
      }
      contentContainerStyle={styles.content}
      // The default anchors the visible rows, which would scroll a newly added entry out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onLoadMore}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.screenMargin, paddingBottom: SPACE.cardGap },
  emptyContent: { flexGrow: 1 },
  header: { gap: SPACE.cardGap, paddingBottom: SPACE.cardGap },
  footer: { paddingTop: SPACE.cardGap },
});
