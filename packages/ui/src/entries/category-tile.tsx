import type { Category } from "@berapa/core/entries/category";
import { BasketIcon } from "phosphor-react-native/src/icons/Basket";
import { BusIcon } from "phosphor-react-native/src/icons/Bus";
import { ForkKnifeIcon } from "phosphor-react-native/src/icons/ForkKnife";
import { ShoppingBagIcon } from "phosphor-react-native/src/icons/ShoppingBag";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactElement } from "react";
import { IconTile } from "../primitives/icon-tile";
import type { IconComponent } from "../theme/icon";
import { useTheme } from "../theme/theme";

export const CATEGORY_ICONS: Record<Category, IconComponent> = {
  groceries: BasketIcon,
  food: ForkKnifeIcon,
  shopping: ShoppingBagIcon,
  transport: BusIcon,
  other: TagIcon,
};

export function CategoryTile({ category }: { category: Category }): ReactElement {
  const { categoryColors } = useTheme();
  return <IconTile icon={CATEGORY_ICONS[category]} colorPair={categoryColors[category]} />;
}
