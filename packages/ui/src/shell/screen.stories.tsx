import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { MoneyText } from "../money/money-text";
import { Button } from "../primitives/button";
import { Card } from "../primitives/card";
import { LoadingState } from "../states/loading-state";
import { Screen } from "./screen";
import { ScreenHeader } from "./screen-header";

const meta = {
  component: Screen,
  args: {
    header: <ScreenHeader title="Limits" subtitle="You get a warning at 80%." onBack={fn()} />,
    children: (
      <Card>
        <MoneyText amount="50" currencyCode="EUR" size="total" />
      </Card>
    ),
  },
  parameters: { isFullScreen: true },
} satisfies Meta<typeof Screen>;

export default meta;
type Story = StoryObj<typeof meta>;

export const WithFooter: Story = { args: { footer: <Button label="Continue" onPress={fn()} /> } };
export const Loading: Story = { args: { children: <LoadingState /> } };
