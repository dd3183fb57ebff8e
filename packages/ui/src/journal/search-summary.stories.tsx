import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_TOTALS } from "../../test/sample-journal";
import { SearchSummary } from "./search-summary";

const meta = {
  component: SearchSummary,
  args: { totals: SAMPLE_TOTALS, isHistoryLocked: false, onUnlock: fn() },
} satisfies Meta<typeof SearchSummary>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Pro: Story = {};
export const Free: Story = { args: { isHistoryLocked: true } };
export const Searching: Story = { args: { totals: null } };
