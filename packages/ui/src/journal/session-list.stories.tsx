import type { JournalSession } from "@berapa/core/journal/journal-session";
import { createOpenSession } from "@berapa/core/sessions/session";
import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_ENTRIES, SAMPLE_TODAY, SAMPLE_TOTALS } from "../../test/sample-journal";
import { SessionList } from "./session-list";

const session = createOpenSession("unnamed", "2026-12-24T08:00:00.000Z");
const sessions: JournalSession[] = [
  {
    session: { ...session, id: "ubud", name: "Ubud" },
    dateRange: { startDate: "2027-01-06", endDate: SAMPLE_TODAY },
    isLocked: false,
    entries: SAMPLE_ENTRIES,
    totals: SAMPLE_TOTALS,
  },
  {
    session,
    dateRange: { startDate: "2026-12-24", endDate: "2026-12-26" },
    isLocked: true,
    entryCount: 9,
  },
];

const meta = {
  component: SessionList,
  args: { sessions, today: SAMPLE_TODAY, onOpenSession: fn(), onUnlock: fn() },
  parameters: { isFullScreen: true },
} satisfies Meta<typeof SessionList>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
