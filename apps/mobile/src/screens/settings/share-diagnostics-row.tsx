import { useAppStores } from "@berapa/client/app/app-stores";
import {
  shareDiagnosticsLog,
  useDiagnosticsRecordCount,
} from "@berapa/client/diagnostics/diagnostics-log";
import { logError } from "@berapa/client/diagnostics/log-error";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { useToast } from "@berapa/ui/states/toast-provider";
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import type { ReactElement } from "react";

export function ShareDiagnosticsRow(): ReactElement {
  const stores = useAppStores();
  const t = useTranslate();
  const { showToast } = useToast();
  const recordCount = useDiagnosticsRecordCount();

  async function handleShare(): Promise<void> {
    try {
      await shareDiagnosticsLog(stores);
    } catch (error) {
      logError("Sharing the diagnostics log failed", error);
      showToast({ message: t("backup.outcomes.shareFailed.title") });
    }
  }

  return (
    <ListRow
      icon={PaperPlaneTiltIcon}
      title={t("settings.diagnostics.share")}
      subtitle={
        recordCount === 0
          ? t("settings.diagnostics.noErrors")
          : t("settings.diagnostics.errorCount", { count: recordCount })
      }
      onPress={handleShare}
    />
  );
}
