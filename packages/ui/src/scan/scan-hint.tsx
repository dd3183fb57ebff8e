import { MagnifyingGlassMinusIcon } from "phosphor-react-native/src/icons/MagnifyingGlassMinus";
import { MagnifyingGlassPlusIcon } from "phosphor-react-native/src/icons/MagnifyingGlassPlus";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import type { ShutterStatus } from "./scan-controls";
import { StatusPill } from "./status-pill";

type ScanHintProps = {
  shutterStatus: ShutterStatus;
  isMaxZoom: boolean;
  onCycleZoom(): void;
  onUpgrade(): void;
};

/** Says what the shutter will do. Its zoom button is the one-finger alternative to a pinch. */
export function ScanHint({
  shutterStatus,
  isMaxZoom,
  onCycleZoom,
  onUpgrade,
}: ScanHintProps): ReactElement {
  const t = useTranslate();
  if (shutterStatus === "quotaUsed") {
    return (
      <StatusPill
        message={t("scan.quota.used")}
        action={{ label: t("scan.quota.upgrade"), onPress: onUpgrade }}
      />
    );
  }
  if (shutterStatus !== "ready") {
    return <StatusPill message={t(`scan.${shutterStatus}`)} />;
  }
  const zoomAction = isMaxZoom
    ? { label: t("scan.resetZoom"), icon: MagnifyingGlassMinusIcon }
    : { label: t("scan.zoomIn"), icon: MagnifyingGlassPlusIcon };
  return <StatusPill message={t("scan.hint")} action={{ ...zoomAction, onPress: onCycleZoom }} />;
}
