import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { ProgressDialog } from "./progress-dialog";

const meta = {
  component: ProgressDialog,
  args: { title: "Restoring your backup", progress: 0.6 },
} satisfies Meta<typeof ProgressDialog>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
