import { summarizePeriod } from "@berapa/core/summaries/period-summary";
import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_ENTRIES, SAMPLE_TODAY } from "../../test/sample-journal";
import { PeriodCard } from "./period-card";
import { PeriodOverview } from "./period-overview";

const options = {
  date: SAMPLE_TODAY,
  today: SAMPLE_TODAY,
  homeCurrency: "EUR",
  activeLimits: [{ period: "week" as const, limitAmount: "350" }],
};

const meta = {
  component: PeriodOverview,
  args: {
    summary: summarizePeriod(SAMPLE_ENTRIES, { ...options, period: "week" }),
    today: SAMPLE_TODAY,
  },
  render: ({ summary, today }) => (
    <PeriodCard
      period={summary.period}
      dateRange={summary.dateRange}
      today={today}
      hasPrevious
      hasNext={false}
      onPrevious={fn()}
      onNext={fn()}
    >
      <PeriodOverview summary={summary} today={today} />
    </PeriodCard>
  ),
} satisfies Meta<typeof PeriodOverview>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Week: Story = {};
export const Month: Story = {
  args: { summary: summarizePeriod(SAMPLE_ENTRIES, { ...options, period: "month" }) },
};
