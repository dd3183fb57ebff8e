import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { useArgs } from "storybook/preview-api";
import { fn } from "storybook/test";
import { TabBar } from "./tab-bar";

const meta = {
  component: TabBar,
  args: { activeTab: "total", onSelectTab: fn() },
  parameters: { isFullScreen: true },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <TabBar {...args} onSelectTab={(activeTab) => updateArgs({ activeTab })} />;
  },
} satisfies Meta<typeof TabBar>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
