import { getMinorUnitCount } from "@berapa/core/currencies/currency-table";
import type { CustomRate } from "@berapa/core/money/conversion-terms";
import { compareCustomRate } from "@berapa/core/rates/compare-custom-rate";
import type { RateSet } from "@berapa/core/rates/rate-set";
import { type ReactElement, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { type KeypadKey, parseAmountInput } from "../money/amount-input";
import { Keypad } from "../money/keypad";
import type { ButtonProps } from "../primitives/button";
import { ButtonRow } from "../primitives/button-row";
import { Sheet, type SheetProps } from "../shell/sheet";
import { SPACE } from "../theme/tokens";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import { ExchangeField } from "./exchange-field";
import {
  applyExchangeKey,
  EXCHANGE_SIDES,
  type ExchangeForm,
  type ExchangeSide,
  getExchangeFormError,
  parseExchangeForm,
} from "./exchange-form";
import { RateComparisonPanel } from "./rate-comparison-panel";

type CustomRateSheetProps = Pick<SheetProps, "subtitle" | "hasUnsavedInput" | "onClose"> & {
  form: ExchangeForm;
  homeCurrency: string;
  rateSet: RateSet | null;
  onChangeForm(form: ExchangeForm): void;
  onChangeCurrency(side: ExchangeSide): void;
  onSave(customRate: CustomRate): void;
  /** Given for a stored rate, whose received currency is fixed. */
  onRemove?(): void;
};

export function CustomRateSheet({
  form,
  homeCurrency,
  rateSet,
  onChangeForm,
  onChangeCurrency,
  onSave,
  onRemove,
  ...sheetProps
}: CustomRateSheetProps): ReactElement {
  const t = useTranslate();
  const { formatNumber } = useFormatters();
  const [activeSide, setActiveSide] = useState<ExchangeSide>("paid");
  const formError = getExchangeFormError(form, homeCurrency);
  const isStored = onRemove !== undefined;
  // A header that holds only the title gives its height to the keypad on a short screen.
  const isTitleHidden = useIsShortScreen() && !isStored && sheetProps.subtitle === undefined;

  function handleKeyPress(key: KeypadKey): void {
    const nextForm = applyExchangeKey(form, activeSide, key);
    const { inputText, currencyCode } = nextForm[activeSide];
    onChangeForm(nextForm);
    AccessibilityInfo.announceForAccessibility(`${formatNumber(inputText || "0")} ${currencyCode}`);
  }

  function getPrimaryAction(): ButtonProps {
    const otherSide = activeSide === "paid" ? "received" : "paid";
    if (parseAmountInput(form[otherSide].inputText) === null) {
      return { label: t("rates.custom.next"), onPress: () => setActiveSide(otherSide) };
    }
    const customRate = parseExchangeForm(form);
    if (customRate === null || formError !== null) {
      return { label: t("common.save"), isDisabled: true, onPress: () => {} };
    }
    const { status } = compareCustomRate(form.received.currencyCode, customRate, rateSet);
    const needsConfirmation = status === "implausible";
    return {
      label: needsConfirmation ? t("rates.custom.saveAnyway") : t("common.save"),
      variant: needsConfirmation ? "secondary" : "primary",
      onPress: () => onSave(customRate),
    };
  }

  const secondaryAction: ButtonProps = isStored
    ? { label: t("common.remove"), variant: "destructiveText", onPress: onRemove }
    : { label: t("common.cancel"), onPress: sheetProps.onClose };

  return (
    <Sheet
      title={t("rates.custom.title")}
      isTitleHidden={isTitleHidden}
      hasCloseButton={isStored}
      footer={<ButtonRow secondaryAction={secondaryAction} primaryAction={getPrimaryAction()} />}
      {...sheetProps}
    >
      <View style={styles.fields}>
        {EXCHANGE_SIDES.map((side) => (
          <ExchangeField
            key={side}
            side={side}
            input={form[side]}
            isActive={side === activeSide}
            onActivate={() => setActiveSide(side)}
            onChangeCurrency={
              isStored && side === "received" ? undefined : () => onChangeCurrency(side)
            }
          />
        ))}
        <RateComparisonPanel form={form} formError={formError} rateSet={rateSet} />
      </View>
      <Keypad
        hasDecimalKey={getMinorUnitCount(form[activeSide].currencyCode) > 0}
        onKeyPress={handleKeyPress}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.sm } });
