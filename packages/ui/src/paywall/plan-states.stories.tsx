import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { PlansErrorCard } from "./plan-states";

const meta = {
  component: PlansErrorCard,
  args: { notice: "unavailable" },
} satisfies Meta<typeof PlansErrorCard>;

export default meta;
type Story = StoryObj<typeof meta>;

export const StoreUnavailable: Story = {};
export const Offline: Story = { args: { notice: "offline" } };
