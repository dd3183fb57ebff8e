import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useRef } from "react";
import { Keyboard, type StyleProp, TextInput, View, type ViewStyle } from "react-native";
import { SPACE } from "../theme/tokens";

/** Leaves the label above a focused input visible. */
const FOCUSED_INPUT_TOP_MARGIN = SPACE.xxl;

type SheetScrollViewProps = {
  contentStyle: StyleProp<ViewStyle>;
  onContentHeightChange(contentHeight: number): void;
  children: ReactNode;
};

/** Keeps the focused input visible when the keyboard shortens the sheet. */
export function SheetScrollView({
  contentStyle,
  onContentHeightChange,
  children,
}: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || contentRef.current === null) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: top - FOCUSED_INPUT_TOP_MARGIN, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        style={contentStyle}
        onLayout={(event) => onContentHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
