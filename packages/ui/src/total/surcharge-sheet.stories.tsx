import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SurchargeSheet } from "./surcharge-sheet";

const meta = {
  component: SurchargeSheet,
  args: {
    kind: "service",
    billTotal: { amount: "2120000", currencyCode: "IDR" },
    onSubmit: fn(),
    onClose: fn(),
  },
} satisfies Meta<typeof SurchargeSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Service: Story = {};
export const Tax: Story = { args: { kind: "tax" } };
