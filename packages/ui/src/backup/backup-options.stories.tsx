import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { BackupOptions } from "./backup-options";

const meta = {
  component: BackupOptions,
  args: {
    isPro: false,
    corruptValueCount: 0,
    onExportBackup: fn(),
    onRestore: fn(),
    onExportCsv: fn(),
    onUnlockHistory: fn(),
    onExportCorruptData: fn(),
  },
} satisfies Meta<typeof BackupOptions>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Free: Story = {};
export const Pro: Story = { args: { isPro: true } };
export const CorruptData: Story = { args: { corruptValueCount: 2 } };
