import type { ReactElement } from "react";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { ButtonRow } from "../primitives/button-row";
import { ListGroup } from "../primitives/list-group";
import { DetailRow } from "../settings/detail-row";
import { Sheet } from "../shell/sheet";

type RestorePreviewSheetProps = {
  /** `YYYY-MM-DD` */
  backupDate: string;
  newEntryCount: number;
  newSessionCount: number;
  existingEntryCount: number;
  replacesSettings: boolean;
  /** The home currency, when the new entries are in another one. */
  recalculationCurrency: string | null;
  onConfirm(): void;
  onCancel(): void;
};

export function RestorePreviewSheet({
  backupDate,
  newEntryCount,
  newSessionCount,
  existingEntryCount,
  replacesSettings,
  recalculationCurrency,
  onConfirm,
  onCancel,
}: RestorePreviewSheetProps): ReactElement {
  const t = useTranslate();
  const { formatDate, formatNumber } = useFormatters();
  const countRows = [
    { label: t("backup.preview.newEntries"), count: newEntryCount },
    { label: t("backup.preview.newSessions"), count: newSessionCount },
    { label: t("backup.preview.existingEntries"), count: existingEntryCount },
  ];
  const notes: string[] = [t("backup.preview.note")];
  if (recalculationCurrency !== null) {
    notes.push(t("backup.preview.recalculation", { currencyCode: recalculationCurrency }));
  }

  return (
    <Sheet
      title={t("backup.preview.title")}
      subtitle={t("backup.preview.subtitle", { date: formatDate(backupDate) })}
      onClose={onCancel}
      footer={
        <ButtonRow
          secondaryAction={{ label: t("common.cancel"), onPress: onCancel }}
          primaryAction={{ label: t("backup.preview.confirm"), onPress: onConfirm }}
        />
      }
    >
      <ListGroup>
        {countRows.map(({ label, count }) => (
          <DetailRow key={label} label={label} value={formatNumber(String(count))} />
        ))}
        <DetailRow
          label={t("backup.preview.settings")}
          value={t(`backup.preview.${replacesSettings ? "backupSettings" : "currentSettings"}`)}
        />
      </ListGroup>
      <AppText variant="bodySmall" color="textSecondary">
        {notes.join(" ")}
      </AppText>
    </Sheet>
  );
}
