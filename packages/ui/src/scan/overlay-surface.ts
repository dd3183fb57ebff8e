import { StyleSheet, type ViewStyle } from "react-native";
import { DARK_COLORS } from "../theme/colors";

/** The same in both themes. The border keeps a control visible over a dark scene. */
export const OVERLAY_SURFACE_STYLE = {
  borderWidth: StyleSheet.hairlineWidth,
  borderColor: DARK_COLORS.border,
  backgroundColor: DARK_COLORS.cameraOverlay,
} satisfies ViewStyle;
