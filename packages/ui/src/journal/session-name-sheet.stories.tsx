import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SessionNameSheet } from "./session-name-sheet";

const meta = {
  component: SessionNameSheet,
  args: {
    title: "Rename session",
    fieldLabel: "Session name",
    submitLabel: "Save",
    onSubmit: fn(() => Promise.resolve()),
    onClose: fn(),
  },
} satisfies Meta<typeof SessionNameSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Unnamed: Story = {};
export const Named: Story = { args: { initialName: "Kadıköy" } };
