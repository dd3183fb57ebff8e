import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_ENTRY, SAMPLE_TODAY } from "../../test/sample-journal";
import { EntryEditorSheet } from "./entry-editor-sheet";

const meta = {
  component: EntryEditorSheet,
  args: {
    entry: SAMPLE_ENTRY,
    today: SAMPLE_TODAY,
    showUsd: true,
    isMovedToLockedDate: false,
    hasUnsavedInput: false,
    onChange: fn(),
    onEditPrice: fn(),
    onEditDate: fn(),
    onSave: fn(),
    onDelete: fn(),
    onClose: fn(),
  },
} satisfies Meta<typeof EntryEditorSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const LockedDate: Story = {
  args: { entry: { ...SAMPLE_ENTRY, localDate: "2026-12-30" }, isMovedToLockedDate: true },
};
