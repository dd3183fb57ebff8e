import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { JournalHeader } from "./journal-header";

const meta = {
  component: JournalHeader,
  args: { view: "days", query: null, onChangeView: fn(), onChangeQuery: fn() },
} satisfies Meta<typeof JournalHeader>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Searching: Story = { args: { query: "kopi" } };
