import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SessionMenu } from "./session-menu";

const meta = {
  component: SessionMenu,
  args: { billTotal: { amount: "2120000", currencyCode: "IDR" }, onSelect: fn(), onClose: fn() },
} satisfies Meta<typeof SessionMenu>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const IncompleteTotal: Story = { args: { billTotal: null } };
