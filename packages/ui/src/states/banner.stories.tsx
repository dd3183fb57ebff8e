import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { Banner } from "./banner";

const meta = {
  component: Banner,
  args: { tone: "error", title: "Daily limit exceeded", message: "You are 5.00 EUR over today." },
} satisfies Meta<typeof Banner>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Exceeded: Story = {};
export const Warning: Story = {
  args: { tone: "warning", title: "Close to your daily limit", message: "8.00 EUR left today." },
};
export const Dismissible: Story = {
  args: {
    tone: "info",
    title: "Rates updated",
    message: "Saved entries keep their rates.",
    onDismiss: fn(),
  },
};
