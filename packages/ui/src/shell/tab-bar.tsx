import { BasketIcon } from "phosphor-react-native/src/icons/Basket";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { ScalePressable } from "../primitives/scale-pressable";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE, SIZE, SPACE } from "../theme/tokens";

const TABS = [
  { name: "scan", Icon: ScanIcon },
  { name: "total", Icon: BasketIcon },
  { name: "journal", Icon: NotebookIcon },
  { name: "summaries", Icon: ChartBarIcon },
  { name: "settings", Icon: GearSixIcon },
] as const;

export type TabName = (typeof TABS)[number]["name"];

type TabBarProps = { activeTab: TabName; onSelectTab(tabName: TabName): void };

export function TabBar({ activeTab, onSelectTab }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const t = useTranslate();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, Icon }) => {
        const isActive = name === activeTab;
        const color = isActive ? "primaryText" : "textSecondary";
        return (
          <ScalePressable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelectTab(name)}
            style={styles.tab}
          >
            <Icon size={24} weight={isActive ? "fill" : "duotone"} color={colors[color]} />
            <AppText
              variant="labelSmall"
              weight={isActive ? "semibold" : "medium"}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: SIZE.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    paddingTop: SPACE.xs,
  },
}));
