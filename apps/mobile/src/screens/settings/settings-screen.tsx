import { useAppServices } from "@berapa/client/app/app-services";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { AppText } from "@berapa/ui/primitives/app-text";
import { Screen } from "@berapa/ui/shell/screen";
import { ScreenHeader } from "@berapa/ui/shell/screen-header";
import type { ReactElement } from "react";
import { CurrencyGroup } from "./currency-group";
import { GeneralGroup } from "./general-group";
import { LegalGroup } from "./legal-group";
import { SpendingGroup } from "./spending-group";
import { SubscriptionGroup } from "./subscription-group";

export function SettingsScreen(): ReactElement {
  const t = useTranslate();
  const { appVersion } = useAppServices().deviceInfo;
  return (
    <Screen
      hasTabBar
      header={<ScreenHeader title={t("common.tabs.settings")} subtitle={t("settings.subtitle")} />}
    >
      <CurrencyGroup />
      <SpendingGroup />
      <SubscriptionGroup />
      <GeneralGroup />
      <LegalGroup />
      <AppText variant="caption" color="textSecondary" align="center">
        {t("settings.version", { version: appVersion })}
      </AppText>
    </Screen>
  );
}
