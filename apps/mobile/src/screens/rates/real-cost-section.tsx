import { useRateSet } from "@berapa/client/rates/rate-cache";
import { useSettings } from "@berapa/client/settings/use-settings";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { ListGroup } from "@berapa/ui/primitives/list-group";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { CustomRateRow } from "@berapa/ui/rates/custom-rate-row";
import { SettingsSection } from "@berapa/ui/settings/settings-section";
import { MoneyIcon } from "phosphor-react-native/src/icons/Money";
import { type ReactElement, useState } from "react";
import { CardFeeRow } from "./card-fee-row";
import { CustomRateEditor, type EditedRate } from "./custom-rate-editor";

export function RealCostSection(): ReactElement {
  const t = useTranslate();
  const { sourceCurrency, homeCurrency, customRates } = useSettings();
  const rateSet = useRateSet();
  const [editedRate, setEditedRate] = useState<EditedRate | null>(null);
  return (
    <SettingsSection title={t("rates.realCost.title")} footnote={t("rates.realCost.footnote")}>
      <ListGroup>
        {Object.entries(customRates).map(([receivedCurrency, storedRate]) => (
          <CustomRateRow
            key={receivedCurrency}
            receivedCurrency={receivedCurrency}
            customRate={storedRate}
            homeCurrency={homeCurrency}
            rateSet={rateSet}
            onPress={() => setEditedRate({ receivedCurrency, storedRate })}
          />
        ))}
        <ListRow
          icon={MoneyIcon}
          title={t("rates.custom.add")}
          subtitle={t("rates.custom.addSubtitle")}
          onPress={() => setEditedRate({ receivedCurrency: sourceCurrency, storedRate: null })}
        />
        <CardFeeRow />
      </ListGroup>
      {editedRate && <CustomRateEditor {...editedRate} onClose={() => setEditedRate(null)} />}
    </SettingsSection>
  );
}
