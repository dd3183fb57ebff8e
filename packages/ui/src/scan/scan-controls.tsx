import { FlashlightIcon } from "phosphor-react-native/src/icons/Flashlight";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { NumpadIcon } from "phosphor-react-native/src/icons/Numpad";
import { type ReactElement, use } from "react";
import { ActivityIndicator, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { IconButton } from "../primitives/icon-button";
import { ScalePressable } from "../primitives/scale-pressable";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useTheme } from "../theme/theme";
import { RADIUS } from "../theme/tokens";
import { IsCompactContext } from "./is-compact-context";
import { OVERLAY_SURFACE_STYLE } from "./overlay-surface";

export type ShutterStatus = "starting" | "ready" | "reading" | "quotaUsed";

type ScanControlsProps = {
  shutterStatus: ShutterStatus;
  isTorchOn: boolean;
  onShutterPress(): void;
  onTypePrice(): void;
  onToggleTorch(): void;
};

export function ScanControls({
  shutterStatus,
  isTorchOn,
  onShutterPress,
  onTypePrice,
  onToggleTorch,
}: ScanControlsProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = use(IsCompactContext);
  return (
    <View style={styles.controls}>
      <IconButton
        icon={NumpadIcon}
        iconSize={24}
        iconWeight="bold"
        color="textOnFill"
        label={t("scan.typePrice")}
        onPress={onTypePrice}
        style={styles.sideButton}
      />
      <ScalePressable
        aria-label={t("scan.shutter")}
        aria-busy={shutterStatus === "reading"}
        disabled={shutterStatus === "starting"}
        onPress={() => onShutterPress()}
        style={[styles.shutter, isCompact && styles.compactShutter]}
      >
        <View style={styles.shutterFill}>
          {shutterStatus === "reading" && (
            <ActivityIndicator aria-hidden color={colors.brandBackground} />
          )}
          {shutterStatus === "quotaUsed" && (
            <LockSimpleIcon size={26} weight="duotone" color={colors.brandBackground} />
          )}
        </View>
      </ScalePressable>
      <ScalePressable
        role="switch"
        aria-label={t("scan.torch")}
        aria-checked={isTorchOn}
        onPress={() => onToggleTorch()}
        style={[styles.sideButton, isTorchOn && styles.activeTorch]}
      >
        <FlashlightIcon
          size={24}
          weight={isTorchOn ? "fill" : "regular"}
          color={isTorchOn ? colors.brandTagText : colors.textOnFill}
        />
      </ScalePressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
  sideButton: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    ...OVERLAY_SURFACE_STYLE,
  },
  activeTorch: { backgroundColor: colors.brandTag },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.textOnFill,
  },
  compactShutter: { width: 62, height: 62 },
  shutterFill: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
    backgroundColor: colors.textOnFill,
  },
}));
