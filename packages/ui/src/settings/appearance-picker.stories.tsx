import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { AppearancePicker } from "./appearance-picker";

const meta = {
  component: AppearancePicker,
  args: { appearance: "system", onSelect: fn() },
} satisfies Meta<typeof AppearancePicker>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
