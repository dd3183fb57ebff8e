import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_RATE_SET } from "../../test/sample-rate-set";
import { CurrenciesStep } from "./currencies-step";

const meta = {
  component: CurrenciesStep,
  parameters: { isFullScreen: true },
  args: {
    homeCurrency: "EUR",
    sourceCurrency: "IDR",
    rateSet: SAMPLE_RATE_SET,
    onHomeCurrencyPress: fn(),
    onSourceCurrencyPress: fn(),
    onContinue: fn(),
  },
} satisfies Meta<typeof CurrenciesStep>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const RupiahAtHome: Story = { args: { homeCurrency: "IDR", sourceCurrency: "TRY" } };
