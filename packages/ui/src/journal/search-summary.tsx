import type { EntryTotals } from "@berapa/core/entries/entry-totals";
import { SigmaIcon } from "phosphor-react-native/src/icons/Sigma";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CompactTotal } from "../entries/compact-total";
import { useTranslate } from "../i18n/use-translate";
import { CardSegment } from "../primitives/card-segment";
import { ListRow } from "../primitives/list-row";
import { useAnnouncement } from "../states/use-announcement";
import { LockedRow } from "./locked-row";

type SearchSummaryProps = {
  /** Null while the search is running. */
  totals: EntryTotals | null;
  /** Adds the notice that older days are not searched. */
  isHistoryLocked: boolean;
  onUnlock(): void;
};

/** The count and sum of the matches, low enough to leave rows visible above the keyboard. */
export function SearchSummary({
  totals,
  isHistoryLocked,
  onUnlock,
}: SearchSummaryProps): ReactElement {
  const t = useTranslate();
  const matchCountLabel = totals && t("journal.search.matchCount", { count: totals.entryCount });
  const hasSumRow = totals?.entryCount !== 0;
  useAnnouncement(matchCountLabel);

  return (
    <View>
      {hasSumRow && (
        <CardSegment position={isHistoryLocked ? "first" : "only"}>
          <ListRow
            accessible
            icon={SigmaIcon}
            title={matchCountLabel ?? t("journal.search.searching")}
            trailing={totals && <CompactTotal totals={totals} size="title" />}
            accessory={totals ? "none" : "spinner"}
          />
        </CardSegment>
      )}
      {isHistoryLocked && (
        <LockedRow
          title={t("journal.search.lockedTitle")}
          position={hasSumRow ? "last" : "only"}
          onUnlock={onUnlock}
        />
      )}
    </View>
  );
}
