import type { JournalSession } from "@berapa/core/journal/journal-session";
import type { ReactElement } from "react";
import { ScreenHeader } from "../shell/screen-header";
import { useSessionLabels } from "./use-session-labels";

type SessionHeaderProps = {
  journalSession: JournalSession;
  today: string;
  onBack(): void;
  onOpenMenu?(): void;
};

export function SessionHeader({
  journalSession,
  today,
  ...handlers
}: SessionHeaderProps): ReactElement {
  const labels = useSessionLabels(journalSession, today);
  return <ScreenHeader {...labels} {...handlers} />;
}
