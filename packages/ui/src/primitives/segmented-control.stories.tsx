import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { useArgs } from "storybook/preview-api";
import { fn } from "storybook/test";
import { SegmentedControl } from "./segmented-control";

const meta = {
  component: SegmentedControl,
  args: {
    label: "Period",
    options: [
      { value: "week", label: "Week" },
      { value: "month", label: "Month" },
    ],
    value: "week",
    onChange: fn(),
  },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <SegmentedControl {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof SegmentedControl>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
