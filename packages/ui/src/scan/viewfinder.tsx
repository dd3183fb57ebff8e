import type { Rectangle, Size } from "@berapa/core/recognition/geometry";
import { type ReactElement, type ReactNode, useState } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../theme/create-themed-styles";
import { ThemeProvider } from "../theme/theme-provider";
import { SPACE } from "../theme/tokens";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import { calculateFramingBox } from "./frame-geometry";
import { FramingOverlay } from "./framing-overlay";
import { IsCompactContext } from "./is-compact-context";

const MIN_REGULAR_HEIGHT = 720;

type ViewfinderProps = {
  /** Fills the viewfinder. */
  preview: ReactNode;
  /** The row under the status bar. */
  chips: ReactNode;
  /** Between `chips` and the framing box. */
  banners: ReactNode;
  /** Under the framing box. */
  status: ReactNode;
  /** Above the controls. On a short screen, a rejection takes its space. */
  summary: ReactNode;
  isRejected: boolean;
  renderControls(geometry: { previewSize: Size; framingBox: Rectangle }): ReactNode;
  onPinch(scaleChange: number): void;
};

/** Lays its slots out around a fixed framing box. A slot that does not fit scrolls. */
export function Viewfinder({
  preview,
  chips,
  banners,
  status,
  summary,
  isRejected,
  renderControls,
  onPinch,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [previewSize, setPreviewSize] = useState<Size>({
    width: windowSize.width,
    height: windowSize.height,
  });
  const framingBox = calculateFramingBox(previewSize);
  const isShortScreen = useIsShortScreen();
  const isCompact = previewSize.height < MIN_REGULAR_HEIGHT;
  const compactGap = isShortScreen ? SPACE.sm : SPACE.md;
  const gap = isCompact ? compactGap : SPACE.cardPadding;
  const pinchGesture = Gesture.Pinch()
    .withTestId("zoom-pinch")
    .runOnJS(true)
    .onChange((event) => onPinch(event.scaleChange));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) {
      setPreviewSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <IsCompactContext value={isCompact}>
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} onLayout={handleLayout} style={styles.viewfinder}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {preview}
          </View>
          <ThemeProvider colorScheme="dark">
            <FramingOverlay
              previewSize={previewSize}
              framingBox={framingBox}
              cornerColor={isRejected ? "warningText" : "textOnFill"}
            />
          </ThemeProvider>
          <View
            style={[styles.topArea, { height: framingBox.y, paddingTop: insets.top + SPACE.sm }]}
          >
            <View style={[styles.sideMargins, styles.chips]}>{chips}</View>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.sideMargins, styles.stack]}
            >
              {banners}
            </ScrollView>
          </View>
          <View
            style={[styles.bottomArea, { marginTop: framingBox.height, gap, paddingVertical: gap }]}
          >
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.sideMargins, styles.stack, styles.statusArea]}
            >
              {status}
              {isShortScreen && isRejected ? null : summary}
            </ScrollView>
            {renderControls({ previewSize, framingBox })}
          </View>
        </View>
      </GestureDetector>
    </IsCompactContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1, overflow: "hidden", backgroundColor: colors.cameraBackground },
  sideMargins: { paddingHorizontal: SPACE.screenMargin },
  topArea: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  chips: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.sm },
  stack: { gap: SPACE.sm },
  bottomArea: { flex: 1 },
  statusArea: { flexGrow: 1, justifyContent: "space-between" },
}));
