import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { LanguagePicker } from "./language-picker";

const meta = {
  component: LanguagePicker,
  args: { language: "system", systemLanguageCode: "en", onSelect: fn() },
} satisfies Meta<typeof LanguagePicker>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
