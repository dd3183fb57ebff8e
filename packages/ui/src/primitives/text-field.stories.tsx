import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { TextField } from "./text-field";

const meta = {
  component: TextField,
  args: { label: "Note", value: "Nasi campur", onChangeText: fn() },
} satisfies Meta<typeof TextField>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
