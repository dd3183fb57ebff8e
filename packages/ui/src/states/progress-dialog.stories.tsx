import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { ProgressDialog } from "./progress-dialog";

const meta = {
  component: ProgressDialog,
  args: { isOpen: true, title: "Restoring your backup", message: "Keep Berapa open." },
} satisfies Meta<typeof ProgressDialog>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Determinate: Story = { args: { progress: 0.6 } };
export const Indeterminate: Story = {};
