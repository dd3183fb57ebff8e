import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { OverlayLayer } from "./overlay-layer";

type LayerState = { id: string; isOpen: boolean; content: ReactNode };

type OverlayRegistry = {
  /** Opens a layer for an unknown `layerId`. */
  setLayerContent(layerId: string, content: ReactNode): void;
  closeLayer(layerId: string): void;
};

const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

export function useOverlayRegistry(): OverlayRegistry {
  const registry = use(OverlayRegistryContext);
  if (registry === null) {
    throw new Error("useOverlayRegistry requires an OverlayHost ancestor");
  }
  return registry;
}

/**
 * Stacks sheets and dialogs above `children` in opening order, and exposes only the top one to
 * screen readers. React Native's Modal is unsuitable: iOS presents one sibling modal at a time.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<LayerState[]>([]);
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setLayerContent(layerId, content) {
        setLayers((current) => upsertLayer(current, { id: layerId, isOpen: true, content }));
      },
      closeLayer(layerId) {
        setLayers((current) =>
          current.map((layer) => (layer.id === layerId ? { ...layer, isOpen: false } : layer)),
        );
      },
    }),
    [],
  );
  const removeLayer = useCallback((layerId: string) => {
    setLayers((current) => current.filter((layer) => layer.id !== layerId));
  }, []);
  const topLayer = layers.filter((layer) => layer.isOpen).at(-1);

  return (
    <OverlayRegistryContext value={registry}>
      <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.content}>
        {children}
      </View>
      {layers.map((layer) => (
        <OverlayLayer
          key={layer.id}
          layerId={layer.id}
          isOpen={layer.isOpen}
          isTopLayer={layer === topLayer}
          onExit={removeLayer}
        >
          {layer.content}
        </OverlayLayer>
      ))}
    </OverlayRegistryContext>
  );
}

function upsertLayer(layers: LayerState[], nextLayer: LayerState): LayerState[] {
  if (!layers.some((layer) => layer.id === nextLayer.id)) {
    return [...layers, nextLayer];
  }
  return layers.map((layer) => (layer.id === nextLayer.id ? nextLayer : layer));
}

const styles = StyleSheet.create({ content: { flex: 1 } });
