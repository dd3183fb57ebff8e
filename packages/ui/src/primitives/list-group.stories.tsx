import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import { CurrencyDollarIcon } from "phosphor-react-native/src/icons/CurrencyDollar";
import { HouseIcon } from "phosphor-react-native/src/icons/House";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { fn } from "storybook/test";
import { Badge } from "./badge";
import { IconTile } from "./icon-tile";
import { ListGroup } from "./list-group";
import { ListRow } from "./list-row";
import { RadioRow } from "./radio-row";
import { SwitchRow } from "./switch-row";

const meta = {
  component: ListGroup,
  args: {
    children: [
      <ListRow
        key="home"
        icon={HouseIcon}
        title="Home currency"
        subtitle="Euro · EUR"
        onPress={fn()}
      />,
      <SwitchRow
        key="usd"
        icon={CurrencyDollarIcon}
        title="Show US dollars"
        subtitle="Beside your home currency"
        isOn
        onChange={fn()}
      />,
      <ListRow
        key="rates"
        icon={ArrowsClockwiseIcon}
        title="Exchange rates"
        subtitle="From 4 Jan 2027"
        trailing={<Badge label="5 days old" tone="warning" />}
        onPress={fn()}
      />,
      <ListRow
        key="limit"
        icon={CalendarDotsIcon}
        title="Weekly limit"
        subtitle="Monday to Sunday"
        trailing={<Badge label="Pro" icon={LockSimpleIcon} />}
      />,
      <RadioRow
        key="currency"
        leading={<IconTile text="Rp" />}
        title="Indonesian rupiah"
        subtitle="IDR"
        isSelected
        onPress={fn()}
      />,
    ],
  },
} satisfies Meta<typeof ListGroup>;

export default meta;
type Story = StoryObj<typeof meta>;

export const RowTypes: Story = {};
