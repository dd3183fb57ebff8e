import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { fn } from "storybook/test";
import { ActionMenu } from "./action-menu";

const meta = {
  component: ActionMenu,
  args: {
    title: "This session",
    onClose: fn(),
    actions: [
      {
        title: "Split the bill",
        subtitle: "Between 2 and 20 people",
        icon: UsersIcon,
        onPress: fn(),
      },
      { title: "Clear", icon: TrashIcon, isDestructive: true, onPress: fn() },
    ],
  },
} satisfies Meta<typeof ActionMenu>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
