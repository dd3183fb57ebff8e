import { type ReactNode, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { useOverlayRegistry } from "./overlay-host";
import { useBackButton } from "./use-back-button";

type OverlayProps = { isOpen: boolean; onBackPress(): void; children: ReactNode };

/**
 * Renders `children` in the OverlayHost, mounted anew on each opening. When `isOpen` becomes false,
 * the last open `children` stay for the exit animation, so callers can clear their data at once.
 */
export function Overlay({ isOpen, onBackPress, children }: OverlayProps): ReactNode {
  useBackButton(isOpen, onBackPress);
  return isOpen && <OverlayRegistration>{children}</OverlayRegistration>;
}

function OverlayRegistration({ children }: { children: ReactNode }): null {
  const layerId = useId();
  const { setLayerContent, closeLayer } = useOverlayRegistry();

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
