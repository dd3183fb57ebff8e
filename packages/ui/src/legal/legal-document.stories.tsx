import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { LegalDocument } from "./legal-document";

const meta = {
  component: LegalDocument,
  parameters: { isFullScreen: true },
  args: {
    title: "Privacy",
    subtitle: "No account, no ads, no tracking",
    sections: [{ title: "Photos", text: "Each photo is discarded once it is read." }],
    onBack: fn(),
  },
} satisfies Meta<typeof LegalDocument>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
