import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { useTheme } from "../theme/theme";
import { SPACE } from "../theme/tokens";

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  const t = useTranslate();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessible
        accessibilityLabel={t("common.loading")}
        size="large"
        color={colors.primaryText}
      />
      {message ? (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.xl,
  },
});
