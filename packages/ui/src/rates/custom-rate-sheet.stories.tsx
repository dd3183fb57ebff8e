import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_RATE_SET } from "../../test/sample-rate-set";
import { CustomRateSheet } from "./custom-rate-sheet";
import { createExchangeForm } from "./exchange-form";

const customRate = { paidCurrency: "USD", paidAmount: "100", receivedAmount: "1750000" };

const meta = {
  component: CustomRateSheet,
  args: {
    form: createExchangeForm("IDR", null, "USD"),
    homeCurrency: "USD",
    rateSet: SAMPLE_RATE_SET,
    onChangeForm: fn(),
    onChangeCurrency: fn(),
    onSave: fn(),
    onClose: fn(),
  },
} satisfies Meta<typeof CustomRateSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const New: Story = {};
export const Stored: Story = {
  args: { form: createExchangeForm("IDR", customRate, "USD"), onRemove: fn() },
};
export const Implausible: Story = {
  args: { form: createExchangeForm("IDR", { ...customRate, receivedAmount: "175000" }, "USD") },
};
