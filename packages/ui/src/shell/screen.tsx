import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../theme/create-themed-styles";
import { SPACE } from "../theme/tokens";
import { calculateBottomPadding } from "./bottom-padding";

type ScreenProps = {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  /** False leaves scrolling to `children`, such as a FlashList. */
  isScrollable?: boolean;
  /** True omits the bottom inset, which the tab bar already covers. */
  hasTabBar?: boolean;
  /** False omits the side margins, so that a list can put its scroll indicator at the edge. */
  hasSideMargins?: boolean;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  hasSideMargins = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = calculateBottomPadding(hasTabBar ? 0 : insets.bottom, SPACE.cardGap);
  const contentStyle = [styles.content, hasSideMargins && styles.sideMargins];

  return (
    <View style={[styles.screen, { paddingTop: insets.top + SPACE.md }]}>
      {header ? <View style={[styles.header, styles.sideMargins]}>{header}</View> : null}
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, { paddingBottom: footer ? 0 : bottomPadding }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.fixedContent]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, styles.sideMargins, { paddingBottom: bottomPadding }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sideMargins: { paddingHorizontal: SPACE.screenMargin },
  header: { gap: SPACE.cardGap, paddingBottom: SPACE.cardGap },
  content: { flexGrow: 1, gap: SPACE.cardGap },
  fixedContent: { flex: 1 },
  footer: { gap: SPACE.sm, paddingTop: SPACE.cardGap },
}));
