import { getLimitProgress } from "@berapa/core/limits/limit-progress";
import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { LimitBanner } from "./limit-banner";

const dailyLimit = { period: "day", limitAmount: "50" } as const;

const meta = {
  component: LimitBanner,
  args: { progress: getLimitProgress(dailyLimit, "42", "EUR") },
} satisfies Meta<typeof LimitBanner>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Warning: Story = {};
export const Reached: Story = { args: { progress: getLimitProgress(dailyLimit, "50", "EUR") } };
export const Exceeded: Story = { args: { progress: getLimitProgress(dailyLimit, "55", "EUR") } };
