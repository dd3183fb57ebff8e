import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { LockedSummary } from "./locked-summary";

const meta = {
  component: LockedSummary,
  args: { period: "week", onUnlock: fn() },
} satisfies Meta<typeof LockedSummary>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Week: Story = {};
export const Month: Story = { args: { period: "month" } };
