import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { Button } from "../primitives/button";
import { TextField } from "../primitives/text-field";
import { Sheet } from "./sheet";

const meta = {
  component: Sheet,
  args: {
    title: "New session",
    onClose: fn(),
    children: <TextField label="Name" value="Ubud market" onChangeText={fn()} />,
    footer: <Button label="Start" onPress={fn()} />,
  },
} satisfies Meta<typeof Sheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const UnsavedInput: Story = { args: { hasUnsavedInput: true } };
export const FullHeight: Story = { args: { isFullHeight: true, hasCloseButton: true } };
