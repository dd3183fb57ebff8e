import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import { TableIcon } from "phosphor-react-native/src/icons/Table";
import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { ProRow } from "../paywall/pro-row";
import { ListGroup } from "../primitives/list-group";
import { ListRow } from "../primitives/list-row";
import { SettingsSection } from "../settings/settings-section";

type BackupOptionsProps = {
  isPro: boolean;
  corruptValueCount: number;
  onExportBackup(): void;
  onRestore(): void;
  onExportCsv(): void;
  onUnlockHistory(): void;
  onExportCorruptData(): void;
};

export function BackupOptions({
  isPro,
  corruptValueCount,
  onExportBackup,
  onRestore,
  onExportCsv,
  onUnlockHistory,
  onExportCorruptData,
}: BackupOptionsProps): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SettingsSection title={t("backup.backupSection")} footnote={t("backup.backupFootnote")}>
        <ListGroup>
          <ListRow
            icon={ExportIcon}
            title={t("backup.create.title")}
            subtitle={t("backup.create.subtitle")}
            onPress={onExportBackup}
          />
          <ListRow
            icon={TrayArrowDownIcon}
            title={t("backup.restore.title")}
            subtitle={t("backup.restore.subtitle")}
            onPress={onRestore}
          />
        </ListGroup>
      </SettingsSection>
      <SettingsSection title={t("backup.spreadsheetSection")}>
        <ListGroup>
          <ListRow
            icon={TableIcon}
            title={t("backup.csv.title")}
            subtitle={t(isPro ? "backup.csv.proSubtitle" : "backup.csv.freeSubtitle")}
            onPress={onExportCsv}
          />
          {!isPro && (
            <ProRow
              icon={NotebookIcon}
              title={t("backup.csv.fullHistory")}
              subtitle={t("backup.csv.proSubtitle")}
              onPress={onUnlockHistory}
            />
          )}
        </ListGroup>
      </SettingsSection>
      {corruptValueCount > 0 && (
        <SettingsSection title={t("backup.corruptSection")}>
          <ListGroup>
            <ListRow
              icon={WarningIcon}
              tone="warning"
              title={t("backup.corrupt.title")}
              subtitle={t("backup.corrupt.subtitle", { count: corruptValueCount })}
              onPress={onExportCorruptData}
            />
          </ListGroup>
        </SettingsSection>
      )}
    </>
  );
}
