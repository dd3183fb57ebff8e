import { type ReactNode, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { useOverlayRegistry } from "./overlay-host";
import { useBackButton } from "./use-back-button";

type OverlayProps = { onBackPress(): void; children: ReactNode };

/**
 * Renders `children` in the OverlayHost while mounted. After unmounting, the last `children` stay
 * for the exit animation, so callers can clear their data at once.
 */
export function Overlay({ onBackPress, children }: OverlayProps): null {
  const layerId = useId();
  const { setLayerContent, closeLayer } = useOverlayRegistry();
  useBackButton(true, onBackPress);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeLayer(layerId);
    };
  }, [closeLayer, layerId]);

  useLayoutEffect(() => setLayerContent(layerId, children), [setLayerContent, layerId, children]);
  return null;
}
