import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { ErrorState } from "./error-state";

const meta = {
  component: ErrorState,
  args: {
    title: "Couldn’t open your journal",
    message: "Nothing was changed.",
    primaryAction: { label: "Try again", onPress: fn() },
  },
} satisfies Meta<typeof ErrorState>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
