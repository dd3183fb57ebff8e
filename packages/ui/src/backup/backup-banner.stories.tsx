import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { BackupBanner } from "./backup-banner";

const meta = {
  component: BackupBanner,
  args: { outcome: { status: "exported", entryCount: 1180 }, onDismiss: fn() },
} satisfies Meta<typeof BackupBanner>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Exported: Story = {};
export const Refused: Story = {
  args: { outcome: { status: "refused", refusal: { cause: "truncated" } } },
};
