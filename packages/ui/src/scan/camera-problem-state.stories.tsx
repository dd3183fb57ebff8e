import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { CameraProblemState } from "./camera-problem-state";

const meta = {
  component: CameraProblemState,
  args: { onResolve: fn(), onTypePrice: fn() },
} satisfies Meta<typeof CameraProblemState>;

export default meta;
type Story = StoryObj<typeof meta>;

export const PermissionUndetermined: Story = { args: { problem: "permissionUndetermined" } };
export const PermissionDenied: Story = { args: { problem: "permissionDenied" } };
export const CameraUnavailable: Story = { args: { problem: "cameraUnavailable" } };
export const RecognizerUnavailable: Story = { args: { problem: "recognizerUnavailable" } };
