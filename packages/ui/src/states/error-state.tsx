import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import type { IconComponent } from "../theme/icon";
import { EmptyState, type EmptyStateProps } from "./empty-state";
import { useAnnouncement } from "./use-announcement";

type ErrorStateProps = Omit<EmptyStateProps, "icon" | "tone"> & { icon?: IconComponent };

export function ErrorState({
  icon = WarningCircleIcon,
  ...stateProps
}: ErrorStateProps): ReactElement {
  useAnnouncement(stateProps.title);
  return <EmptyState icon={icon} tone="error" {...stateProps} />;
}
