import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_RATE_SET } from "../../test/sample-rate-set";
import { CurrencyPicker } from "./currency-picker";

const meta = {
  component: CurrencyPicker,
  args: {
    title: "Prices are in",
    subtitle: "The currency on the tags you scan",
    selectedCurrency: "IDR",
    homeCurrency: "EUR",
    rateSet: SAMPLE_RATE_SET,
    pinnedSection: { title: "Recent", currencyCodes: ["IDR", "THB", "TRY"] },
    onSelect: fn(),
    onClose: fn(),
  },
} satisfies Meta<typeof CurrencyPicker>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const NoRates: Story = { args: { rateSet: null } };
