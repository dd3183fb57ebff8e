import { getMinorUnitCount } from "@berapa/core/currencies/currency-table";
import type { CustomRate } from "@berapa/core/money/conversion-terms";
import { MAX_AMOUNT } from "@berapa/core/money/money";
import {
  applyKeypadKey,
  createAmountInput,
  type KeypadKey,
  limitFractionDigits,
  parseAmountInput,
} from "../money/amount-input";

export const EXCHANGE_SIDES = ["paid", "received"] as const;

export type ExchangeSide = (typeof EXCHANGE_SIDES)[number];

export type ExchangeInput = { currencyCode: string; inputText: string };

/** The state of "I paid 100 USD and got 1,750,000 IDR" while it is typed. */
export type ExchangeForm = Record<ExchangeSide, ExchangeInput>;

export type ExchangeFormError = "homeCurrency" | "sameCurrency";

export function createExchangeForm(
  receivedCurrency: string,
  customRate: CustomRate | null,
  homeCurrency: string,
): ExchangeForm {
  return {
    paid: {
      currencyCode: customRate?.paidCurrency ?? homeCurrency,
      inputText: createAmountInput(customRate?.paidAmount ?? null),
    },
    received: {
      currencyCode: receivedCurrency,
      inputText: createAmountInput(customRate?.receivedAmount ?? null),
    },
  };
}

export function applyExchangeKey(
  form: ExchangeForm,
  side: ExchangeSide,
  key: KeypadKey,
): ExchangeForm {
  const { currencyCode, inputText } = form[side];
  const nextText = applyKeypadKey(inputText, key, {
    fractionDigitCount: getMinorUnitCount(currencyCode),
    maxAmount: String(MAX_AMOUNT),
  });
  return { ...form, [side]: { currencyCode, inputText: nextText } };
}

export function setExchangeCurrency(
  form: ExchangeForm,
  side: ExchangeSide,
  currencyCode: string,
): ExchangeForm {
  const inputText = limitFractionDigits(form[side].inputText, getMinorUnitCount(currencyCode));
  return { ...form, [side]: { currencyCode, inputText } };
}

export function getExchangeFormError(
  { paid, received }: ExchangeForm,
  homeCurrency: string,
): ExchangeFormError | null {
  if (received.currencyCode === homeCurrency) {
    return "homeCurrency";
  }
  return paid.currencyCode === received.currencyCode ? "sameCurrency" : null;
}

/** Returns null while either amount is empty or zero. */
export function parseExchangeForm({ paid, received }: ExchangeForm): CustomRate | null {
  const paidAmount = parseAmountInput(paid.inputText);
  const receivedAmount = parseAmountInput(received.inputText);
  if (paidAmount === null || receivedAmount === null) {
    return null;
  }
  return { paidCurrency: paid.currencyCode, paidAmount, receivedAmount };
}
