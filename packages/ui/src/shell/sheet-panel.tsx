import BottomSheet from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../theme/create-themed-styles";
import { MOTION, RADIUS, SPACE } from "../theme/tokens";
import { calculateBottomPadding } from "./bottom-padding";
import { IsInSheetContext } from "./is-in-sheet-context";
import { useIsOverlayOpen } from "./overlay-layer";
import { ScreenHeader } from "./screen-header";
import { SheetScrollView } from "./sheet-scroll-view";
import { useScreenReaderFocus } from "./use-screen-reader-focus";

const HANDLE_HEIGHT = 24;
const ANIMATION_CONFIG = {
  duration: MOTION.transitionDurationMs,
  easing: Easing.out(Easing.cubic),
};

export type SheetPanelContent = {
  title: string;
  subtitle?: string;
  /** Spoken by screen readers on opening and on change. */
  announcement?: string;
  /** Keeps `title` for screen readers only, for content that has its own header. */
  isTitleHidden?: boolean;
  headerTrailing?: ReactNode;
  hasCloseButton?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to `children`, such as a FlashList. */
  isFullHeight?: boolean;
  children: ReactNode;
};

type SheetPanelProps = SheetPanelContent & { isSwipeEnabled: boolean; onRequestClose(): void };

export function SheetPanel({
  title,
  subtitle,
  announcement,
  isTitleHidden = false,
  headerTrailing,
  hasCloseButton = false,
  footer,
  isFullHeight = false,
  isSwipeEnabled,
  onRequestClose,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useIsOverlayOpen();
  const sheetRef = useRef<BottomSheet>(null);
  const dialogRef = useScreenReaderFocus(announcement);

  // The library's dynamic sizing measures only the scroll view, which excludes the footer.
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const snapPoint = isFullHeight ? "100%" : HANDLE_HEIGHT + Math.ceil(contentHeight + footerHeight);
  const snapPoints = useMemo(() => [snapPoint], [snapPoint]);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  const header = !isTitleHidden && (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      trailing={headerTrailing}
      onClose={hasCloseButton ? onRequestClose : undefined}
    />
  );
  const bottomPadding =
    isFullHeight && !footer ? 0 : calculateBottomPadding(insets.bottom, SPACE.lg);

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose={isSwipeEnabled}
      enableContentPanningGesture={!isFullHeight}
      topInset={insets.top + SPACE.sm}
      animationConfigs={ANIMATION_CONFIG}
      // Edge-to-edge Android does not resize the window, so the sheet moves itself, as on iOS.
      android_keyboardInputMode="adjustPan"
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      // The defaults merge all children into one screen reader element with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={isOpen ? onRequestClose : undefined}
    >
      <IsInSheetContext value={true}>
        <View
          ref={dialogRef}
          // A flattened view receives neither the focus nor VoiceOver's escape gesture.
          collapsable={false}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onRequestClose}
          style={styles.fill}
        >
          {isFullHeight ? (
            <View style={[styles.fill, styles.content]}>
              {header}
              {children}
            </View>
          ) : (
            <SheetScrollView
              contentStyle={[styles.content, styles.scrollContent]}
              onContentHeightChange={setContentHeight}
            >
              {header}
              {children}
            </SheetScrollView>
          )}
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
            <View style={{ height: bottomPadding }} />
          </View>
        </View>
      </IsInSheetContext>
    </BottomSheet>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.full,
    opacity: 0.5,
    backgroundColor: colors.controlBorder,
  },
  fill: { flex: 1 },
  content: { gap: SPACE.cardGap, paddingTop: SPACE.xs, paddingHorizontal: SPACE.screenMargin },
  scrollContent: { paddingBottom: SPACE.xxs },
  footer: { gap: SPACE.sm, paddingTop: SPACE.md, paddingHorizontal: SPACE.screenMargin },
}));
