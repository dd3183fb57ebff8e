import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { InactiveLimitRow } from "./inactive-limit-row";

const meta = {
  component: InactiveLimitRow,
  args: { period: "week", isStored: false, isLocked: true, onPress: fn() },
} satisfies Meta<typeof InactiveLimitRow>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Locked: Story = {};
export const KeptAfterLapse: Story = { args: { isStored: true } };
export const NotSet: Story = { args: { isLocked: false } };
