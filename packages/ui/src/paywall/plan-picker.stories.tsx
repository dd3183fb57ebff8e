import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { PlanPicker } from "./plan-picker";

const meta = {
  component: PlanPicker,
  args: {
    plans: [
      { id: "yearly", localizedPrice: "€19.99", localizedPricePerMonth: "€1.67" },
      { id: "monthly", localizedPrice: "€2.99", localizedPricePerMonth: "€2.99" },
    ],
    selectedPlanId: "yearly",
    yearlySavingsPercent: "44",
    isSelectionLocked: false,
    onSelect: fn(),
  },
} satisfies Meta<typeof PlanPicker>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Yearly: Story = {};
export const Purchasing: Story = { args: { selectedPlanId: "monthly", isSelectionLocked: true } };
export const LongPrices: Story = {
  args: {
    plans: [
      { id: "yearly", localizedPrice: "Rp 1.299.000,00", localizedPricePerMonth: "Rp 108.250,00" },
    ],
  },
};
