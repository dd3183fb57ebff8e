import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SAMPLE_ENTRIES, SAMPLE_TODAY } from "../../test/sample-journal";
import { EntryList } from "./entry-list";

const meta = {
  component: EntryList,
  args: { entries: SAMPLE_ENTRIES, today: SAMPLE_TODAY, onEditEntry: fn(), onDeleteEntry: fn() },
  parameters: { isFullScreen: true },
} satisfies Meta<typeof EntryList>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Loading: Story = { args: { entries: [], isLoading: true } };
export const LoadingMore: Story = { args: { isLoading: true } };
