import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_ENTRY, SAMPLE_TODAY } from "../../test/sample-journal";
import { TotalHeader } from "./total-header";

const meta = {
  component: TotalHeader,
  args: { oldestEntry: SAMPLE_ENTRY, entryCount: 4, today: SAMPLE_TODAY, onOpenMenu: fn() },
} satisfies Meta<typeof TotalHeader>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Empty: Story = { args: { oldestEntry: null, entryCount: 0 } };
