import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { useArgs } from "storybook/preview-api";
import { fn } from "storybook/test";
import { CategoryPicker } from "./category-picker";

const meta = {
  component: CategoryPicker,
  args: { selectedCategory: "groceries", onSelect: fn() },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return (
      <CategoryPicker {...args} onSelect={(selectedCategory) => updateArgs({ selectedCategory })} />
    );
  },
} satisfies Meta<typeof CategoryPicker>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
