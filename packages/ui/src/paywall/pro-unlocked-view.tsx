import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { Button } from "../primitives/button";
import { IconTile } from "../primitives/icon-tile";
import { Screen } from "../shell/screen";
import { useAnnouncement } from "../states/use-announcement";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";
import { BenefitList } from "./benefit-list";

export function ProUnlockedView({ onContinue }: { onContinue(): void }): ReactElement {
  const t = useTranslate();
  const title = t("paywall.success.title");
  useAnnouncement(title);
  return (
    <Screen footer={<Button label={t("common.continue")} onPress={onContinue} />}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <IconTile icon={SealCheckIcon} size="large" />
          <AppText
            role="heading"
            variant="display"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t("paywall.success.message")}
          </AppText>
        </View>
        <BenefitList />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACE.xxl },
  heading: { alignItems: "center", gap: SPACE.sm },
  title: { marginTop: SPACE.md },
});
