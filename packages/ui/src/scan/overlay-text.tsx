import type { ReactElement } from "react";
import { AppText, type AppTextProps } from "../primitives/app-text";
import { MAX_FONT_SCALE } from "../theme/tokens";

/** Text over the camera. Its scale is capped because the space around the framing box is fixed. */
export function OverlayText(textProps: AppTextProps): ReactElement {
  return (
    <AppText
      variant="label"
      color="textOnFill"
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      {...textProps}
    />
  );
}
