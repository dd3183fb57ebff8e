import { useWindowDimensions } from "react-native";

const MIN_REGULAR_SCREEN_HEIGHT = 660;

/** True on phones where a keypad sheet fits only in its compact form. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_SCREEN_HEIGHT;
}
