import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { BillingBanner } from "./billing-banner";

const meta = {
  component: BillingBanner,
  args: { notice: "cancelled", onDismiss: fn() },
} satisfies Meta<typeof BillingBanner>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Cancelled: Story = {};
export const Failed: Story = { args: { notice: "failed" } };
export const Timeout: Story = { args: { notice: "timeout" } };
