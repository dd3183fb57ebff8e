import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { EmptyState } from "../states/empty-state";
import { useAnnouncement } from "../states/use-announcement";

const PROBLEM_APPEARANCES = {
  permissionUndetermined: {
    icon: CameraIcon,
    tone: "primary",
    actionKey: "scan.problems.permissionUndetermined.action",
  },
  permissionDenied: {
    icon: CameraSlashIcon,
    tone: "primary",
    actionKey: "scan.problems.permissionDenied.action",
  },
  cameraUnavailable: { icon: CameraSlashIcon, tone: "warning", actionKey: "common.retry" },
  recognizerUnavailable: { icon: EyeSlashIcon, tone: "warning", actionKey: "common.retry" },
} as const;

type CameraProblemStateProps = {
  problem: keyof typeof PROBLEM_APPEARANCES;
  onResolve(): void;
  onTypePrice(): void;
};

export function CameraProblemState({
  problem,
  onResolve,
  onTypePrice,
}: CameraProblemStateProps): ReactElement {
  const t = useTranslate();
  const { icon, tone, actionKey } = PROBLEM_APPEARANCES[problem];
  const title = t(`scan.problems.${problem}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={title}
      message={t(`scan.problems.${problem}.message`)}
      primaryAction={{ label: t(actionKey), onPress: onResolve }}
      secondaryAction={{ label: t("scan.typePriceInstead"), onPress: onTypePrice }}
    />
  );
}
