import { useAppStores } from "@berapa/client/app/app-stores";
import { updateSettings } from "@berapa/client/settings/settings-actions";
import { useSettings } from "@berapa/client/settings/use-settings";
import { useLocale } from "@berapa/ui/i18n/locale";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { ListGroup } from "@berapa/ui/primitives/list-group";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { SwitchRow } from "@berapa/ui/primitives/switch-row";
import { LANGUAGE_NAMES } from "@berapa/ui/settings/language-picker";
import { useRouter } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { PulseIcon } from "phosphor-react-native/src/icons/Pulse";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import type { ReactElement } from "react";
import { ShareDiagnosticsRow } from "./share-diagnostics-row";

export function GeneralGroup(): ReactElement {
  const stores = useAppStores();
  const router = useRouter();
  const t = useTranslate();
  const { languageCode } = useLocale();
  const { appearance, diagnosticsOptIn } = useSettings();
  const appearanceName = t(`settings.display.appearances.${appearance}`);
  return (
    <ListGroup>
      <ListRow
        icon={ExportIcon}
        title={t("backup.title")}
        subtitle={t("settings.backupSubtitle")}
        onPress={() => router.navigate("/backup")}
      />
      <ListRow
        icon={TranslateIcon}
        title={t("settings.display.title")}
        subtitle={`${LANGUAGE_NAMES[languageCode]} · ${appearanceName}`}
        onPress={() => router.navigate("/language")}
      />
      <SwitchRow
        icon={PulseIcon}
        title={t("settings.diagnostics.title")}
        subtitle={t("settings.diagnostics.subtitle")}
        isOn={diagnosticsOptIn}
        onChange={(isOn) => updateSettings(stores, { diagnosticsOptIn: isOn })}
      />
      {diagnosticsOptIn && <ShareDiagnosticsRow />}
    </ListGroup>
  );
}
