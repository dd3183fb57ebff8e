import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { BasketIcon } from "phosphor-react-native/src/icons/Basket";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import { fn } from "storybook/test";
import { EmptyState } from "./empty-state";

const meta = {
  component: EmptyState,
  args: {
    icon: BasketIcon,
    title: "Scan a price to start a total.",
    primaryAction: { label: "Scan a price", icon: ScanIcon, onPress: fn() },
  },
} satisfies Meta<typeof EmptyState>;

export default meta;
type Story = StoryObj<typeof meta>;

export const OneAction: Story = {};
export const TwoActions: Story = {
  args: {
    icon: CameraSlashIcon,
    title: "Camera access is off",
    message: "Turn it on to scan prices. Photos never leave this phone.",
    primaryAction: { label: "Open settings", onPress: fn() },
    secondaryAction: { label: "Type a price instead", onPress: fn() },
  },
};
