import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { DropdownChip } from "../primitives/dropdown-chip";
import { AmountSheet } from "./amount-sheet";

const meta = {
  component: AmountSheet,
  args: {
    title: "Edit price",
    initialAmount: "1299.90",
    unit: "TRY",
    fractionDigitCount: 2,
    onSubmit: fn(),
    onClose: fn(),
  },
} satisfies Meta<typeof AmountSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Price: Story = {
  args: {
    headerTrailing: <DropdownChip label="TRY" aria-label="Currency: TRY" onPress={fn()} />,
    getCaption: () => "23.63 EUR · 27.42 USD",
  },
};
export const ZeroDecimalCurrency: Story = {
  args: { initialAmount: null, unit: "IDR", fractionDigitCount: 0 },
};
export const LargestAmount: Story = { args: { initialAmount: "999999999999.99" } };
export const Percent: Story = {
  args: { title: "Card fee", initialAmount: "2.5", unit: "%", maxAmount: "100" },
};
