import { getUnlockedDateRange } from "@berapa/core/journal/history-lock";
import { createJournalDays, type JournalDay } from "@berapa/core/journal/journal-days";
import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_ENTRIES, SAMPLE_TODAY } from "../../test/sample-journal";
import { DayList } from "./day-list";

function createDays(isPro: boolean): JournalDay[] {
  return createJournalDays(SAMPLE_ENTRIES, getUnlockedDateRange(SAMPLE_TODAY, isPro), "EUR");
}

const meta = {
  component: DayList,
  args: {
    days: createDays(false),
    today: SAMPLE_TODAY,
    onEditEntry: fn(),
    onDeleteEntry: fn(),
    onUnlock: fn(),
  },
  parameters: { isFullScreen: true },
} satisfies Meta<typeof DayList>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Free: Story = {};
export const Pro: Story = { args: { days: createDays(true) } };
