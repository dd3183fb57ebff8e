import { useFormatters } from "@berapa/ui/i18n/use-formatters";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { Badge } from "@berapa/ui/primitives/badge";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { CardFeeSheet } from "@berapa/ui/rates/card-fee-sheet";
import { CreditCardIcon } from "phosphor-react-native/src/icons/CreditCard";
import { type ReactElement, useState } from "react";
import { useAmountSetting } from "../settings/use-amount-setting";

export function CardFeeRow(): ReactElement {
  const t = useTranslate();
  const { formatPercent } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const sheetProps = useAmountSetting({
    settingKey: "cardFeePercent",
    removalMessage: t("rates.cardFee.removed"),
    onClose: () => setIsEditing(false),
  });
  const cardFeePercent = sheetProps.initialAmount;
  return (
    <>
      <ListRow
        icon={CreditCardIcon}
        title={t("rates.cardFee.title")}
        subtitle={t("rates.cardFee.subtitle")}
        trailing={
          cardFeePercent === null ? (
            <Badge tone="neutral" label={t("rates.cardFee.off")} />
          ) : (
            <Badge label={formatPercent(cardFeePercent)} />
          )
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <CardFeeSheet {...sheetProps} />}
    </>
  );
}
