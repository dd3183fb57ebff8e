import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { CameraStep } from "./camera-step";

const meta = {
  component: CameraStep,
  parameters: { isFullScreen: true },
  args: { isBusy: false, onBack: fn(), onContinue: fn() },
} satisfies Meta<typeof CameraStep>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
