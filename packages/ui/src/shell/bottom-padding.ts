import { Platform } from "react-native";

/** The iOS inset includes a margin. Android's ends at the edge of the navigation bar. */
export function calculateBottomPadding(bottomInset: number, margin: number): number {
  return Platform.OS === "android" ? bottomInset + margin : Math.max(bottomInset, margin);
}
