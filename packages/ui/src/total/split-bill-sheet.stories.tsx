import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_TOTALS } from "../../test/sample-journal";
import { SplitBillSheet } from "./split-bill-sheet";

const meta = {
  component: SplitBillSheet,
  args: {
    totals: SAMPLE_TOTALS,
    billTotal: { amount: "2120000", currencyCode: "IDR" },
    onClose: fn(),
  },
} satisfies Meta<typeof SplitBillSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Equal: Story = {};
export const Uneven: Story = { args: { totals: { ...SAMPLE_TOTALS, homeAmount: "106.01" } } };
