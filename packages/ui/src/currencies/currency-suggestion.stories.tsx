import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { CurrencySuggestion } from "./currency-suggestion";

const meta = {
  component: CurrencySuggestion,
  args: { regionCode: "TH", currencyCode: "THB", onAccept: fn() },
} satisfies Meta<typeof CurrencySuggestion>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Dismissible: Story = { args: { onDismiss: fn() } };
