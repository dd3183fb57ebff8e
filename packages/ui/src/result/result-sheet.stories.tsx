import { createScannedDraft } from "@berapa/core/entries/price-draft";
import { getLimitProgress } from "@berapa/core/limits/limit-progress";
import { createMarketTerms } from "@berapa/core/money/conversion-terms";
import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_RATE_SET } from "../../test/sample-rate-set";
import { ResultSheet } from "./result-sheet";

const scannedPrice = { amount: "45000", currencyCode: "IDR", rawText: "Rp 45.000" };
const draft = createScannedDraft("draft-id", scannedPrice);
const terms = createMarketTerms("IDR", "EUR", SAMPLE_RATE_SET);
const customRate = { paidCurrency: "EUR", paidAmount: "100", receivedAmount: "1950000" };

const meta = {
  component: ResultSheet,
  args: {
    draft,
    terms,
    showUsd: true,
    rateAge: { isStale: false, dayCount: 0 },
    dailyLimit: getLimitProgress({ period: "day", limitAmount: "50" }, "18.40", "EUR"),
    saveStatus: "idle",
    onChange: fn(),
    onEditPrice: fn(),
    onAdd: fn(),
    onDiscard: fn(),
  },
} satisfies Meta<typeof ResultSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Converted: Story = {};
export const OverLimit: Story = {
  args: { draft: { ...draft, quantity: 20, category: "groceries" } },
};
export const StaleRate: Story = { args: { rateAge: { isStale: true, dayCount: 5 } } };
export const NoRates: Story = { args: { terms: createMarketTerms("IDR", "EUR", null) } };
export const CustomRate: Story = { args: { terms: { ...terms, customRate } } };
export const CardFee: Story = { args: { terms: { ...terms, cardFeePercent: "2.5" } } };
export const ThousandsSuggestion: Story = {
  args: { draft: createScannedDraft("draft-id", { ...scannedPrice, amount: "85" }) },
};
export const SaveFailed: Story = { args: { saveStatus: "failed" } };
