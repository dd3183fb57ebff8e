import { AppText } from "@berapa/ui/primitives/app-text";
import { Button } from "@berapa/ui/primitives/button";
import { SPACE } from "@berapa/ui/theme/tokens";
import type { ReactNode } from "react";
import { type GestureResponderEvent, Image, StyleSheet, View } from "react-native";
import type { Photo, StillImage } from "../camera/still-image";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { ChoiceRow } from "./choice-row";

const THUMBNAIL_WIDTH = 240;
/** Width of the framing box relative to the preview. At this scale, a photo is as wide as the box. */
const FIT_SCALE = 0.8;
const SCALE_OPTIONS = [1, 1.5, 2, 3, 5].map(
  (factor) => [FIT_SCALE * factor, `${factor}×`] as const,
);

export type PhotoPickerProps = { pickPhoto(): Promise<Photo | null> };

/** Outlines the part of `photo` inside the framing box. A touch moves it. */
function FocusPicker({ photo }: { photo: StillImage }): ReactNode {
  const size = { width: THUMBNAIL_WIDTH, height: (THUMBNAIL_WIDTH * photo.height) / photo.width };
  const outlineWidth = (size.width * FIT_SCALE) / photo.scale;
  const outlineHeight = outlineWidth / 2;
  const outlineBounds = {
    left: photo.focusPoint.x * size.width - outlineWidth / 2,
    top: photo.focusPoint.y * size.height - outlineHeight / 2,
    width: outlineWidth,
    height: outlineHeight,
  };

  function handleTouch({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const focusPoint = { x: locationX / size.width, y: locationY / size.height };
    void updateDevSettings({ photo: { ...photo, focusPoint } });
  }

  return (
    <View
      role="img"
      aria-label="Photo to aim at"
      style={styles.thumbnail}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTouch}
    >
      <Image source={{ uri: photo.uri }} style={size} />
      <View style={[styles.outline, outlineBounds]} />
    </View>
  );
}

export function PhotoControls({ pickPhoto }: PhotoPickerProps): ReactNode {
  const photo = useDevSettings((settings) => settings.photo);

  async function handleChoosePhoto(): Promise<void> {
    const pickedPhoto = await pickPhoto();
    if (pickedPhoto !== null) {
      await updateDevSettings({
        photo: { ...pickedPhoto, focusPoint: { x: 0.5, y: 0.5 }, scale: FIT_SCALE },
      });
    }
  }

  return (
    <View>
      <View style={styles.picker}>
        <Button label="Choose a photo" variant="secondary" onPress={handleChoosePhoto} />
        {photo !== null && (
          <>
            <FocusPicker photo={photo} />
            <AppText variant="caption" color="textSecondary" align="center">
              Tap the price to aim the camera at it.
            </AppText>
          </>
        )}
      </View>
      {photo !== null && (
        <ChoiceRow
          title="Magnification"
          options={SCALE_OPTIONS}
          selectedValue={photo.scale}
          onSelect={(scale) => updateDevSettings({ photo: { ...photo, scale } })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.md, padding: SPACE.rowPadding },
  thumbnail: { alignSelf: "center", overflow: "hidden", pointerEvents: "box-only" },
  outline: {
    position: "absolute",
    borderWidth: 2,
    borderColor: "white",
    boxShadow: "0 0 0 1000px rgba(0, 0, 0, 0.4)",
  },
});
