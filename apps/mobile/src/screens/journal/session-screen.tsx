import { useClosedSession } from "@berapa/client/journal/use-closed-sessions";
import { useToday } from "@berapa/client/time/current-time";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { SessionHeader } from "@berapa/ui/journal/session-header";
import { Screen } from "@berapa/ui/shell/screen";
import { ScreenHeader } from "@berapa/ui/shell/screen-header";
import { EmptyState } from "@berapa/ui/states/empty-state";
import { LoadingState } from "@berapa/ui/states/loading-state";
import { useLocalSearchParams, useRouter } from "expo-router";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import type { ReactElement } from "react";
import { SessionDetails } from "./session-details";

export function SessionScreen(): ReactElement {
  const t = useTranslate();
  const router = useRouter();
  const today = useToday();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { session, isLoading } = useClosedSession(sessionId);

  function returnToJournal(): void {
    router.dismissTo("/journal");
  }

  if (session === null) {
    return (
      <Screen header={<ScreenHeader title={t("journal.session.title")} onBack={returnToJournal} />}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={ReceiptIcon}
            title={t("journal.session.missingTitle")}
            message={t("journal.session.missingMessage")}
            primaryAction={{ label: t("journal.session.openJournal"), onPress: returnToJournal }}
          />
        )}
      </Screen>
    );
  }
  if (session.isLocked) {
    return (
      <Screen
        header={<SessionHeader journalSession={session} today={today} onBack={returnToJournal} />}
      >
        <EmptyState
          icon={LockSimpleIcon}
          title={t("journal.session.lockedTitle")}
          message={t("journal.session.lockedMessage")}
          primaryAction={{
            label: t("summaries.unlock"),
            onPress: () => router.navigate("/paywall?reason=history"),
          }}
        />
      </Screen>
    );
  }
  return <SessionDetails journalSession={session} onBack={returnToJournal} />;
}
