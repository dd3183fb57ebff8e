import { useAppServices } from "@berapa/client/app/app-services";
import type { RestorePlan } from "@berapa/client/backup/restore-backup";
import { useSettings } from "@berapa/client/settings/use-settings";
import { createLocalTimestamp } from "@berapa/core/calendar/local-timestamp";
import { RestorePreviewSheet } from "@berapa/ui/backup/restore-preview-sheet";
import type { ReactElement } from "react";

type RestorePreviewProps = { plan: RestorePlan; onConfirm(): void; onCancel(): void };

export function RestorePreview({ plan, ...handlers }: RestorePreviewProps): ReactElement {
  const { clock } = useAppServices();
  const { homeCurrency } = useSettings();
  const { localDate } = createLocalTimestamp(new Date(plan.backupCreatedAt), clock.getTimeZone());
  return (
    <RestorePreviewSheet
      backupDate={localDate}
      newEntryCount={plan.entries.length}
      newSessionCount={plan.sessions.length}
      existingEntryCount={plan.existingEntryCount}
      replacesSettings={plan.settings !== null}
      recalculationCurrency={plan.needsRecalculation ? homeCurrency : null}
      {...handlers}
    />
  );
}
