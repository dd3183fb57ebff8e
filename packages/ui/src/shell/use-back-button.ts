import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Consumes Android's back button while `isEnabled`. The most recently enabled handler wins. */
export function useBackButton(isEnabled: boolean, onBackPress: () => void): void {
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
