import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { RestorePreviewSheet } from "./restore-preview-sheet";

const meta = {
  component: RestorePreviewSheet,
  args: {
    backupDate: "2027-01-04",
    newEntryCount: 1180,
    newSessionCount: 41,
    existingEntryCount: 0,
    replacesSettings: true,
    recalculationCurrency: null,
    onConfirm: fn(),
    onCancel: fn(),
  },
} satisfies Meta<typeof RestorePreviewSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const NewPhone: Story = {};
export const Merge: Story = {
  args: { existingEntryCount: 12, replacesSettings: false, recalculationCurrency: "EUR" },
};
