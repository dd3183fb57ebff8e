import { AccessibilityInfo, Appearance, TextInput } from "react-native";

function ignoreCall(): void {}

/** Defines the React Native functions that the app calls and react-native-web lacks. */
export function defineMissingApis(): void {
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: ignoreCall,
    sendAccessibilityEvent: ignoreCall,
  });
  Object.assign(Appearance, { setColorScheme: ignoreCall });
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
