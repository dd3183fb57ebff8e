import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { Toast } from "./toast";

const meta = {
  component: Toast,
  args: { message: "Entry deleted", onHide: fn() },
  parameters: { isFullScreen: true },
} satisfies Meta<typeof Toast>;

export default meta;
type Story = StoryObj<typeof meta>;

export const WithUndo: Story = { args: { onUndo: fn() } };
export const MessageOnly: Story = {};
