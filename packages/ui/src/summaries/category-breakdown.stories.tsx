import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { CategoryBreakdown } from "./category-breakdown";

const meta = {
  component: CategoryBreakdown,
  args: {
    currencyCode: "EUR",
    categories: [
      { category: "food", amount: "124.00", share: 0.62 },
      { category: "transport", amount: "75.60", share: 0.378 },
      { category: "other", amount: "0.40", share: 0.002 },
    ],
  },
} satisfies Meta<typeof CategoryBreakdown>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
