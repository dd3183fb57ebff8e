import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { Button } from "../primitives/button";
import { IconButton } from "../primitives/icon-button";
import { createThemedStyles } from "../theme/create-themed-styles";
import type { IconComponent } from "../theme/icon";
import { useTheme } from "../theme/theme";
import { RADIUS, SPACE } from "../theme/tokens";

/** The action wraps under the message when less width than this is left for the message. */
const MIN_MESSAGE_WIDTH = 96;

type SuggestionBarProps = {
  icon: IconComponent;
  message: string;
  acceptLabel: string;
  onAccept(): void;
  onDismiss?(): void;
};

/** An offer that one tap accepts. */
export function SuggestionBar({
  icon: Icon,
  message,
  acceptLabel,
  onAccept,
  onDismiss,
}: SuggestionBarProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <Icon size={20} weight="duotone" color={colors.primaryText} />
      <View style={styles.body}>
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        <Button variant="text" size="compact" label={acceptLabel} onPress={onAccept} />
      </View>
      {onDismiss && (
        <IconButton
          icon={XIcon}
          iconSize={18}
          color="textSecondary"
          label={t("common.dismiss")}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.rowPadding,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primarySubtle,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.md,
  },
  message: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH, paddingVertical: SPACE.xs },
  dismissButton: { marginLeft: -SPACE.sm, marginRight: -SPACE.md },
}));
