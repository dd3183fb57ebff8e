import { ArrowCircleUpIcon } from "phosphor-react-native/src/icons/ArrowCircleUp";
import { HardDrivesIcon } from "phosphor-react-native/src/icons/HardDrives";
import { SignpostIcon } from "phosphor-react-native/src/icons/Signpost";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { Screen } from "../shell/screen";
import { EmptyState } from "../states/empty-state";
import { ErrorState } from "../states/error-state";

type RetryProps = { onRetry(): void };

export function ReadFailureView({ onRetry }: RetryProps): ReactElement {
  const t = useTranslate();
  return (
    <Screen>
      <ErrorState
        icon={HardDrivesIcon}
        title={t("recovery.readFailure.title")}
        message={t("recovery.readFailure.message")}
        primaryAction={{ label: t("common.retry"), onPress: onRetry }}
      />
    </Screen>
  );
}

export function RenderErrorView({ onRetry }: RetryProps): ReactElement {
  const t = useTranslate();
  return (
    <Screen>
      <ErrorState
        title={t("recovery.renderError.title")}
        message={t("recovery.renderError.message")}
        primaryAction={{ label: t("common.retry"), onPress: onRetry }}
      />
    </Screen>
  );
}

export function NewerFormatView(): ReactElement {
  const t = useTranslate();
  return (
    <Screen>
      <EmptyState
        icon={ArrowCircleUpIcon}
        title={t("recovery.newerFormat.title")}
        message={t("recovery.newerFormat.message")}
      />
    </Screen>
  );
}

export function UnknownRouteView({ onOpenScan }: { onOpenScan(): void }): ReactElement {
  const t = useTranslate();
  return (
    <Screen>
      <EmptyState
        icon={SignpostIcon}
        title={t("recovery.unknownRoute.title")}
        message={t("recovery.unknownRoute.message")}
        primaryAction={{ label: t("recovery.unknownRoute.openScan"), onPress: onOpenScan }}
      />
    </Screen>
  );
}
