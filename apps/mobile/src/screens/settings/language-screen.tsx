import { useAppStores } from "@berapa/client/app/app-stores";
import { useDeviceLocale } from "@berapa/client/device/use-device-locale";
import { updateSettings } from "@berapa/client/settings/settings-actions";
import { useSettings } from "@berapa/client/settings/use-settings";
import { resolveLanguageCode } from "@berapa/core/settings/language";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { AppearancePicker } from "@berapa/ui/settings/appearance-picker";
import { LanguagePicker } from "@berapa/ui/settings/language-picker";
import { SettingsSection } from "@berapa/ui/settings/settings-section";
import { Screen } from "@berapa/ui/shell/screen";
import { ScreenHeader } from "@berapa/ui/shell/screen-header";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";

export function LanguageScreen(): ReactElement {
  const stores = useAppStores();
  const router = useRouter();
  const t = useTranslate();
  const settings = useSettings();
  const { languageCodes } = useDeviceLocale();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("settings.display.title")}
          subtitle={t("settings.display.subtitle")}
          onBack={router.back}
        />
      }
    >
      <SettingsSection title={t("settings.display.language")}>
        <LanguagePicker
          language={settings.language}
          systemLanguageCode={resolveLanguageCode("system", languageCodes)}
          onSelect={(language) => updateSettings(stores, { language })}
        />
      </SettingsSection>
      <SettingsSection title={t("settings.display.appearance")}>
        <AppearancePicker
          appearance={settings.appearance}
          onSelect={(appearance) => updateSettings(stores, { appearance })}
        />
      </SettingsSection>
    </Screen>
  );
}
