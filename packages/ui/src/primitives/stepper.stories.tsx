import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { useArgs } from "storybook/preview-api";
import { fn } from "storybook/test";
import { Stepper } from "./stepper";

const meta = {
  component: Stepper,
  args: { label: "Quantity", value: 2, minValue: 1, maxValue: 99, onChange: fn() },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <Stepper {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof Stepper>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const AtMinimum: Story = { args: { value: 1 } };
