import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_RATE_SET } from "../../test/sample-rate-set";
import { HomeCurrencySheet } from "./home-currency-sheet";

const meta = {
  component: HomeCurrencySheet,
  args: {
    settings: { homeCurrency: "USD", dailyLimit: "100", weeklyLimit: "600", monthlyLimit: null },
    currencyCode: "THB",
    rateSet: SAMPLE_RATE_SET,
    onConfirm: fn(),
    onCancel: fn(),
  },
} satisfies Meta<typeof HomeCurrencySheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Converted: Story = {};
export const NoRate: Story = { args: { rateSet: null } };
