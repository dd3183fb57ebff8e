import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { MoneyText } from "./money-text";

const meta = {
  component: MoneyText,
  args: { amount: "4.5", currencyCode: "EUR", size: "result" },
} satisfies Meta<typeof MoneyText>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Result: Story = {};
export const CodeBefore: Story = {
  args: { amount: "45000", currencyCode: "IDR", size: "title", codePosition: "before" },
};
export const LargestAmount: Story = { args: { amount: "99000000000000" } };
