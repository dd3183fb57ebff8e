import { useSettings } from "@berapa/client/settings/use-settings";
import { useToday } from "@berapa/client/time/current-time";
import type { Entry } from "@berapa/core/entries/entry";
import type { JournalSession } from "@berapa/core/journal/journal-session";
import { EntryList } from "@berapa/ui/entries/entry-list";
import { TotalsCard } from "@berapa/ui/entries/totals-card";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { SessionHeader } from "@berapa/ui/journal/session-header";
import { Screen } from "@berapa/ui/shell/screen";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EntryEditor } from "../entries/entry-editor";
import { useDeleteEntry } from "../entries/use-delete-entry";
import { SessionOverlay, type SessionOverlayName } from "./session-overlay";

type SessionDetailsProps = {
  journalSession: Extract<JournalSession, { isLocked: false }>;
  onBack(): void;
};

export function SessionDetails({ journalSession, onBack }: SessionDetailsProps): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const { showUsd } = useSettings();
  const deleteEntry = useDeleteEntry();
  const [editedEntry, setEditedEntry] = useState<Entry | null>(null);
  const [overlayName, setOverlayName] = useState<SessionOverlayName | null>(null);
  const { session, entries, totals } = journalSession;

  return (
    <Screen
      isScrollable={false}
      hasSideMargins={false}
      header={
        <SessionHeader
          journalSession={journalSession}
          today={today}
          onBack={onBack}
          onOpenMenu={() => setOverlayName("menu")}
        />
      }
    >
      <EntryList
        entries={entries}
        today={today}
        header={<TotalsCard label={t("journal.session.total")} totals={totals} showUsd={showUsd} />}
        footer={<View style={{ height: insets.bottom }} />}
        onEditEntry={setEditedEntry}
        onDeleteEntry={deleteEntry}
      />
      {editedEntry && <EntryEditor entry={editedEntry} onClose={() => setEditedEntry(null)} />}
      {overlayName && (
        <SessionOverlay
          name={overlayName}
          session={session}
          entryCount={entries.length}
          onChange={setOverlayName}
          onBack={onBack}
        />
      )}
    </Screen>
  );
}
