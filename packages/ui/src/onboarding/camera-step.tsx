import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { GiftIcon } from "phosphor-react-native/src/icons/Gift";
import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { ButtonRow } from "../primitives/button-row";
import { IconTile } from "../primitives/icon-tile";
import { ListGroup } from "../primitives/list-group";
import { ListRow } from "../primitives/list-row";
import { useBackButton } from "../shell/use-back-button";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import { OnboardingStep } from "./onboarding-step";

const EXPLANATION_ROWS = [
  { key: "onDevice", icon: DeviceMobileIcon },
  { key: "noPhotos", icon: ImageBrokenIcon },
  { key: "freeScans", icon: GiftIcon },
] as const;

type CameraStepProps = { isBusy: boolean; onBack(): void; onContinue(): void };

export function CameraStep({ isBusy, onBack, onContinue }: CameraStepProps): ReactElement {
  const t = useTranslate();
  const isShortScreen = useIsShortScreen();
  useBackButton(true, onBack);

  const footer = (
    <ButtonRow
      secondaryAction={{ label: t("common.back"), onPress: onBack }}
      primaryAction={{ label: t("common.continue"), isBusy, onPress: onContinue }}
    />
  );
  return (
    <OnboardingStep stepNumber={2} footer={footer}>
      <View style={[styles.content, isShortScreen && styles.compactContent]}>
        <View style={styles.introduction}>
          <IconTile icon={CameraIcon} size="large" />
          <AppText
            role="heading"
            variant={isShortScreen ? "heading" : "display"}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {t("onboarding.camera.title")}
          </AppText>
        </View>
        <ListGroup>
          {EXPLANATION_ROWS.map(({ key, icon }) => (
            <ListRow
              key={key}
              accessible
              icon={icon}
              title={t(`onboarding.camera.${key}.title`)}
              subtitle={t(`onboarding.camera.${key}.subtitle`)}
            />
          ))}
        </ListGroup>
      </View>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: 40, paddingBottom: 40 },
  compactContent: { gap: SPACE.lg, paddingBottom: 0 },
  introduction: { alignItems: "center", gap: SPACE.lg, paddingHorizontal: SPACE.xxl },
});
