import { useAppStores } from "@berapa/client/app/app-stores";
import { updateSettings } from "@berapa/client/settings/settings-actions";
import { useSettings } from "@berapa/client/settings/use-settings";
import { getCurrencyLabel } from "@berapa/core/currencies/currency-names";
import { useLocale } from "@berapa/ui/i18n/locale";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { ListGroup } from "@berapa/ui/primitives/list-group";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { SwitchRow } from "@berapa/ui/primitives/switch-row";
import { CurrencyDollarIcon } from "phosphor-react-native/src/icons/CurrencyDollar";
import { HouseIcon } from "phosphor-react-native/src/icons/House";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import { type ReactElement, useState } from "react";
import { SourceCurrencySheet } from "../currencies/source-currency-sheet";
import { HomeCurrencyFlow } from "./home-currency-flow";

export function CurrencyGroup(): ReactElement {
  const stores = useAppStores();
  const t = useTranslate();
  const { languageCode } = useLocale();
  const { homeCurrency, sourceCurrency, showUsd } = useSettings();
  const [openPicker, setOpenPicker] = useState<"home" | "source" | null>(null);

  function closePicker(): void {
    setOpenPicker(null);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={HouseIcon}
          title={t("currencies.home.title")}
          subtitle={getCurrencyLabel(homeCurrency, languageCode)}
          onPress={() => setOpenPicker("home")}
        />
        <ListRow
          icon={TagIcon}
          title={t("currencies.source.title")}
          subtitle={getCurrencyLabel(sourceCurrency, languageCode)}
          onPress={() => setOpenPicker("source")}
        />
        <SwitchRow
          icon={CurrencyDollarIcon}
          title={t("settings.showUsd.title")}
          subtitle={t(
            `settings.showUsd.${homeCurrency === "USD" ? "subtitleForUsdHome" : "subtitle"}`,
          )}
          isOn={showUsd}
          onChange={(isOn) => updateSettings(stores, { showUsd: isOn })}
        />
      </ListGroup>
      {openPicker === "home" && <HomeCurrencyFlow onClose={closePicker} />}
      {openPicker === "source" && <SourceCurrencySheet onClose={closePicker} />}
    </>
  );
}
