import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SearchField } from "./search-field";

const meta = {
  component: SearchField,
  args: { placeholder: "Currency, code or country", value: "", onChangeText: fn() },
} satisfies Meta<typeof SearchField>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Filled: Story = { args: { value: "baht" } };
