import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { fn } from "storybook/test";
import { Button } from "./button";

const meta = { component: Button, args: { label: "Add to total", onPress: fn() } } satisfies Meta<
  typeof Button
>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Primary: Story = {};
export const Secondary: Story = {
  args: { label: "New session", variant: "secondary", icon: PlusIcon },
};
export const Text: Story = { args: { label: "Discard", variant: "text" } };
export const Destructive: Story = { args: { label: "Delete", variant: "destructive" } };
export const Busy: Story = { args: { isBusy: true } };
export const Disabled: Story = { args: { isDisabled: true } };
