import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { Screen } from "../shell/screen";
import { useAnnouncement } from "../states/use-announcement";
import { createThemedStyles } from "../theme/create-themed-styles";
import { RADIUS } from "../theme/tokens";

const STEP_NUMBERS = [1, 2] as const;

type OnboardingStepProps = {
  stepNumber: (typeof STEP_NUMBERS)[number];
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingStep({
  stepNumber,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const stepCount = STEP_NUMBERS.length;
  const progressLabel = t("onboarding.progress", { stepNumber, stepCount });
  useAnnouncement(progressLabel);

  const progress = (
    <View
      accessible
      role="progressbar"
      aria-label={progressLabel}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      style={styles.progress}
    >
      {STEP_NUMBERS.map((segmentNumber) => (
        <View
          key={segmentNumber}
          style={[styles.segment, segmentNumber <= stepNumber && styles.activeSegment]}
        />
      ))}
    </View>
  );
  return (
    <Screen header={progress} footer={footer}>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { flexDirection: "row", gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.border },
  activeSegment: { backgroundColor: colors.primary },
}));
