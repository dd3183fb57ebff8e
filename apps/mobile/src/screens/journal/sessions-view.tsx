import { useClosedSessions } from "@berapa/client/journal/use-closed-sessions";
import { useToday } from "@berapa/client/time/current-time";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { SessionList } from "@berapa/ui/journal/session-list";
import { EmptyState } from "@berapa/ui/states/empty-state";
import { useRouter } from "expo-router";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import type { ReactElement } from "react";

export function SessionsView({ onUnlock }: { onUnlock(): void }): ReactElement {
  const t = useTranslate();
  const router = useRouter();
  const today = useToday();
  const { sessions, isLoading, loadMore } = useClosedSessions();
  return (
    <SessionList
      sessions={sessions}
      today={today}
      isLoading={isLoading}
      emptyState={
        <EmptyState
          icon={ReceiptIcon}
          title={t("journal.sessions.emptyTitle")}
          message={t("journal.sessions.emptyMessage")}
          primaryAction={{
            label: t("journal.sessions.openTotal"),
            onPress: () => router.navigate("/total"),
          }}
        />
      }
      onLoadMore={loadMore}
      onOpenSession={(sessionId) => router.navigate(`/session/${sessionId}`)}
      onUnlock={onUnlock}
    />
  );
}
