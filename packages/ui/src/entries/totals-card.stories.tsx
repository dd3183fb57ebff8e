import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { SAMPLE_TOTALS } from "../../test/sample-journal";
import { TotalsCard } from "./totals-card";

const meta = {
  component: TotalsCard,
  args: { label: "This session", totals: SAMPLE_TOTALS, showUsd: true },
} satisfies Meta<typeof TotalsCard>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Loading: Story = { args: { totals: null } };
export const PartlyConverted: Story = {
  args: { totals: { ...SAMPLE_TOTALS, unconvertedCount: 2, sourceTotal: null } },
};
export const NotConverted: Story = {
  args: { totals: { ...SAMPLE_TOTALS, unconvertedCount: SAMPLE_TOTALS.entryCount } },
};
