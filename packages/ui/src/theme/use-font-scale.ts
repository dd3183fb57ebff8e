import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "./tokens";

/** The system font scale, capped as it is for AppText. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.default);
}
