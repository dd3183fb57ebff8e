import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { LimitSheet } from "./limit-sheet";

const meta = {
  component: LimitSheet,
  args: {
    period: "day",
    currencyCode: "EUR",
    initialAmount: "50",
    getSourceEquivalent: () => null,
    onSave: fn(),
    onClose: fn(),
  },
} satisfies Meta<typeof LimitSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Editing: Story = {};
export const NotSet: Story = { args: { initialAmount: null } };
