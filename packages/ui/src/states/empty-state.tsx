import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../primitives/app-text";
import { Button, type ButtonProps } from "../primitives/button";
import { IconTile } from "../primitives/icon-tile";
import type { IconComponent } from "../theme/icon";
import type { Tone } from "../theme/theme";
import { SPACE } from "../theme/tokens";

export type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  primaryAction?: ButtonProps;
  secondaryAction?: ButtonProps;
};

export function EmptyState({
  icon,
  title,
  message,
  tone,
  primaryAction,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.group}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="bodySmall" color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.group, secondaryAction && styles.fullWidth]}>
        {primaryAction && <Button {...primaryAction} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.screenMargin,
    padding: SPACE.xl,
  },
  group: { gap: SPACE.md, maxWidth: "100%" },
  fullWidth: { alignSelf: "stretch" },
});
