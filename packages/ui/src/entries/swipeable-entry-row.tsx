import type { Entry } from "@berapa/core/entries/entry";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { memo, type ReactElement, type RefObject, useLayoutEffect, useRef, useState } from "react";
import { type AccessibilityActionEvent, Pressable } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { CardSegment, type SegmentPosition } from "../primitives/card-segment";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE, OPACITY, SPACE } from "../theme/tokens";
import { EntryRow } from "./entry-row";

const DELETE_ACTION_NAME = "delete";

export type EntryHandlers = {
  onEditEntry(entry: Entry): void;
  onDeleteEntry(entry: Entry): void;
};

type SwipeableEntryRowProps = EntryHandlers & {
  entry: Entry;
  position: SegmentPosition;
  dateLabel?: string;
  /** Shared by the rows of a list, so that a swipe closes the row that was open. */
  lastSwipedRowRef: RefObject<SwipeableMethods | null>;
};

/** A swipe to the left reveals Delete, which screen readers get as an action of the row. */
export const SwipeableEntryRow = memo(function SwipeableEntryRow({
  entry,
  position,
  dateLabel,
  lastSwipedRowRef,
  onEditEntry,
  onDeleteEntry,
}: SwipeableEntryRowProps): ReactElement {
  const t = useTranslate();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedEntryId, setSwipedEntryId] = useState<string | null>(null);
  const isSwiped = swipedEntryId === entry.id;

  // FlashList recycles a row for another entry together with its swipe offset.
  useLayoutEffect(() => {
    if (swipedEntryId !== null && swipedEntryId !== entry.id) {
      swipeableRef.current?.reset();
      setSwipedEntryId(null);
    }
  }, [swipedEntryId, entry.id]);

  function handleSwipeStart(): void {
    if (lastSwipedRowRef.current !== swipeableRef.current) {
      lastSwipedRowRef.current?.close();
      lastSwipedRowRef.current = swipeableRef.current;
    }
    setSwipedEntryId(entry.id);
  }

  function handlePress(): void {
    if (!isSwiped) {
      onEditEntry(entry);
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === DELETE_ACTION_NAME) {
      onDeleteEntry(entry);
    }
  }

  return (
    <CardSegment position={position}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableWillClose={() => setSwipedEntryId(null)}
        renderRightActions={() => (
          <DeleteAction isRevealed={isSwiped} onPress={() => onDeleteEntry(entry)} />
        )}
      >
        <EntryRow
          entry={entry}
          dateLabel={dateLabel}
          accessibilityActions={[{ name: DELETE_ACTION_NAME, label: t("common.delete") }]}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={handlePress}
        />
      </ReanimatedSwipeable>
    </CardSegment>
  );
});

type DeleteActionProps = { isRevealed: boolean; onPress(): void };

function DeleteAction({ isRevealed, onPress }: DeleteActionProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useTranslate();
  return (
    <Pressable
      role="button"
      aria-hidden={!isRevealed}
      disabled={!isRevealed}
      onPress={onPress}
      style={({ pressed }) => [styles.deleteAction, pressed && styles.pressed]}
    >
      <TrashIcon size={20} color={colors.textOnFill} />
      <AppText
        variant="caption"
        weight="semibold"
        color="textOnFill"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {t("common.delete")}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  deleteAction: {
    width: 76,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xxs,
    backgroundColor: colors.error,
  },
  pressed: { opacity: OPACITY.pressed },
}));
