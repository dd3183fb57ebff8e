import { sumEntries } from "@berapa/core/entries/entry-totals";
import { getLimitProgress } from "@berapa/core/limits/limit-progress";
import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { CurrencyPairChip, QuotaChip } from "./scan-chips";
import { ScanControls, type ShutterStatus } from "./scan-controls";
import { ScanFeedbackPill } from "./scan-feedback";
import { ScanHint } from "./scan-hint";
import { TodayCard } from "./today-card";
import { Viewfinder } from "./viewfinder";

const totals = { ...sumEntries([], "EUR"), entryCount: 3, homeAmount: "18.40" };
const dailyLimit = getLimitProgress({ period: "day", limitAmount: "50" }, "18.40", "EUR");

function createSlots(shutterStatus: ShutterStatus, remainingCount: number | null) {
  return {
    chips: (
      <>
        <CurrencyPairChip sourceCurrency="IDR" homeCurrency="EUR" onPress={fn()} />
        <QuotaChip remainingCount={remainingCount} />
      </>
    ),
    status: (
      <ScanHint
        shutterStatus={shutterStatus}
        isMaxZoom={false}
        onCycleZoom={fn()}
        onUpgrade={fn()}
      />
    ),
    renderControls: () => (
      <ScanControls
        shutterStatus={shutterStatus}
        isTorchOn={false}
        onShutterPress={fn()}
        onTypePrice={fn()}
        onToggleTorch={fn()}
      />
    ),
  };
}

const meta = {
  component: Viewfinder,
  parameters: { isFullScreen: true },
  args: {
    ...createSlots("ready", 3),
    preview: null,
    banners: null,
    summary: <TodayCard totals={totals} dailyLimit={dailyLimit} />,
    isRejected: false,
    onPinch: fn(),
  },
} satisfies Meta<typeof Viewfinder>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Ready: Story = {};
export const Starting: Story = { args: createSlots("starting", 3) };
export const Reading: Story = { args: createSlots("reading", 3) };
export const QuotaUsed: Story = { args: createSlots("quotaUsed", 0) };
export const Pro: Story = { args: createSlots("ready", null) };
export const Rejected: Story = {
  args: {
    isRejected: true,
    status: <ScanFeedbackPill feedback={{ type: "rejected", reason: "blurred" }} onUndo={fn()} />,
  },
};
