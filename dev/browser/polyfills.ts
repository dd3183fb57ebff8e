import { Dimensions, TextInput } from "react-native";

/** Derives `fontScale`, which react-native-web fixes at 1, from the page's `text-size-adjust`. */
function updateFontScale(): void {
  const pageStyle = getComputedStyle(document.documentElement);
  const percentage = Number.parseFloat(pageStyle.getPropertyValue("text-size-adjust"));
  Dimensions.get("window").fontScale = Number.isNaN(percentage) ? 1 : percentage / 100;
}

/** Adds the parts of React Native's API that the app uses and react-native-web lacks. */
export function installPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  updateFontScale();
  Dimensions.addEventListener("change", updateFontScale);
}
