import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { SectionHeader } from "./section-header";

const meta = { component: SectionHeader, args: { title: "Wed 30 December" } } satisfies Meta<
  typeof SectionHeader
>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
