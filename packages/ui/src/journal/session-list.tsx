import type { JournalSession } from "@berapa/core/journal/journal-session";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import type { ReactElement } from "react";
import { CompactTotal } from "../entries/compact-total";
import { PagedList, type PagedListOptions } from "../entries/paged-list";
import { CardSegment, getSegmentPosition, type SegmentPosition } from "../primitives/card-segment";
import { ListRow } from "../primitives/list-row";
import { LockedRow } from "./locked-row";
import { useSessionLabels } from "./use-session-labels";

type SessionRowOptions = {
  today: string;
  onOpenSession(sessionId: string): void;
  onUnlock(): void;
};

type SessionListProps = PagedListOptions & SessionRowOptions & { sessions: JournalSession[] };

export function SessionList({
  sessions,
  today,
  onOpenSession,
  onUnlock,
  ...listOptions
}: SessionListProps): ReactElement {
  return (
    <PagedList
      {...listOptions}
      items={sessions}
      keyExtractor={({ session }) => session.id}
      renderItem={({ item, index }) => (
        <SessionRow
          journalSession={item}
          position={getSegmentPosition(index, sessions.length)}
          today={today}
          onOpenSession={onOpenSession}
          onUnlock={onUnlock}
        />
      )}
    />
  );
}

type SessionRowProps = SessionRowOptions & {
  journalSession: JournalSession;
  position: SegmentPosition;
};

function SessionRow({
  journalSession,
  position,
  today,
  onOpenSession,
  onUnlock,
}: SessionRowProps): ReactElement {
  const labels = useSessionLabels(journalSession, today);
  if (journalSession.isLocked) {
    return <LockedRow {...labels} position={position} onUnlock={onUnlock} />;
  }
  return (
    <CardSegment position={position}>
      <ListRow
        {...labels}
        icon={ReceiptIcon}
        maxTitleLineCount={2}
        trailing={<CompactTotal totals={journalSession.totals} />}
        accessory="none"
        onPress={() => onOpenSession(journalSession.session.id)}
      />
    </CardSegment>
  );
}
