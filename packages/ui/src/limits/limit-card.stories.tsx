import { getLimitProgress } from "@berapa/core/limits/limit-progress";
import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { LimitCard } from "./limit-card";

const dailyLimit = { period: "day", limitAmount: "50" } as const;

const meta = {
  component: LimitCard,
  args: {
    progress: getLimitProgress(dailyLimit, "18.4", "EUR"),
    sourceEquivalent: { amount: "1000000", currencyCode: "IDR" },
    onChange: fn(),
  },
} satisfies Meta<typeof LimitCard>;

export default meta;
type Story = StoryObj<typeof meta>;

export const WithinLimit: Story = {};
export const Warning: Story = { args: { progress: getLimitProgress(dailyLimit, "42", "EUR") } };
export const Exceeded: Story = { args: { progress: getLimitProgress(dailyLimit, "55", "EUR") } };
