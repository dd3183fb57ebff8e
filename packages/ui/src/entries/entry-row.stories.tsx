import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { CardSegment } from "../primitives/card-segment";
import { EntryRow } from "./entry-row";

const entry = {
  category: "food",
  note: "Nasi campur",
  localTime: "12:40",
  edited: false,
  quantity: 2,
  sourceAmount: "85000",
  sourceCurrency: "IDR",
  homeAmount: "8.50",
  homeCurrency: "EUR",
} as const;

const meta = {
  component: EntryRow,
  args: { entry, onPress: fn() },
  render: (args) => (
    <CardSegment position="only">
      <EntryRow {...args} />
    </CardSegment>
  ),
} satisfies Meta<typeof EntryRow>;

export default meta;
type Story = StoryObj<typeof meta>;

export const WithNote: Story = {};
export const Edited: Story = {
  args: { entry: { ...entry, category: "transport", note: null, edited: true } },
};
export const NotConverted: Story = { args: { entry: { ...entry, homeAmount: null } } };
export const LargestAmount: Story = {
  args: {
    entry: {
      ...entry,
      quantity: 99,
      sourceAmount: "1000000000000",
      sourceCurrency: "EUR",
      homeAmount: "99000000000000",
    },
  },
};
