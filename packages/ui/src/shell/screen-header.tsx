import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { IconButton, type IconButtonProps } from "../primitives/icon-button";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** An icon button after the title. */
  action?: IconButtonProps;
  trailing?: ReactNode;
  onBack?(): void;
  onOpenMenu?(): void;
  onClose?(): void;
};

export function ScreenHeader({
  title,
  subtitle,
  action,
  trailing,
  onBack,
  onOpenMenu,
  onClose,
}: ScreenHeaderProps): ReactElement {
  const t = useTranslate();
  return (
    <View>
      {onBack && (
        <IconButton
          icon={CaretLeftIcon}
          label={t("common.back")}
          onPress={onBack}
          style={styles.leadingButton}
        />
      )}
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
        {action && <IconButton style={styles.trailingButton} {...action} />}
        {onOpenMenu && (
          <IconButton
            icon={DotsThreeIcon}
            iconSize={26}
            iconWeight="bold"
            label={t("common.moreActions")}
            onPress={onOpenMenu}
            style={styles.trailingButton}
          />
        )}
        {onClose && (
          <IconButton
            icon={XIcon}
            label={t("common.close")}
            onPress={onClose}
            style={styles.trailingButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  titles: { flex: 1, gap: SPACE.xxs },
  // Negative margins align the icon, not its touch target, with the screen margin.
  leadingButton: { marginLeft: -SPACE.rowPadding, marginTop: -SPACE.sm },
  trailingButton: { marginRight: -SPACE.md },
});
