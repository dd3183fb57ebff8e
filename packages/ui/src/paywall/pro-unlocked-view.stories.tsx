import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { ProUnlockedView } from "./pro-unlocked-view";

const meta = {
  component: ProUnlockedView,
  parameters: { isFullScreen: true },
  args: { onContinue: fn() },
} satisfies Meta<typeof ProUnlockedView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
