import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { ProgressBar } from "./progress-bar";

const meta = { component: ProgressBar, args: { label: "Today", progress: 0.37 } } satisfies Meta<
  typeof ProgressBar
>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Warning: Story = { args: { progress: 0.84, tone: "warning" } };
export const Exceeded: Story = { args: { progress: 1.1, tone: "error" } };
