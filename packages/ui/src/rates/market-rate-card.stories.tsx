import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_RATE_SET } from "../../test/sample-rate-set";
import { MarketRateCard } from "./market-rate-card";

const meta = {
  component: MarketRateCard,
  args: {
    sourceCurrency: "IDR",
    homeCurrency: "USD",
    rateSet: SAMPLE_RATE_SET,
    rateAge: { isStale: false, dayCount: 0 },
    isRefreshing: false,
    onRefresh: fn(),
  },
} satisfies Meta<typeof MarketRateCard>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Fresh: Story = {};
export const Stale: Story = { args: { rateAge: { isStale: true, dayCount: 5 } } };
export const Refreshing: Story = { args: { isRefreshing: true } };
export const NoRates: Story = { args: { rateSet: null, rateAge: null } };
