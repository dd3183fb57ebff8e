import type { Size } from "@berapa/core/recognition/geometry";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Image, type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { getImageBounds, type StillImage } from "./still-image";

type StillPreviewProps = { image: StillImage; zoom: number; onReady(): void };

export function StillPreview({ image, zoom, onReady }: StillPreviewProps): ReactNode {
  const [previewSize, setPreviewSize] = useState<Size>({ width: 0, height: 0 });
  const { x, y, width, height } = getImageBounds(image, previewSize, zoom);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    reportReady();
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setPreviewSize(nativeEvent.layout);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.preview]} onLayout={handleLayout} aria-hidden>
      <Image
        source={{ uri: image.uri }}
        style={{ position: "absolute", left: x, top: y, width, height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: "hidden", backgroundColor: "black" },
});
