import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../primitives/app-text";
import { SectionHeader } from "../primitives/section-header";
import { SPACE } from "../theme/tokens";

type SettingsSectionProps = { title: string; footnote?: string; children: ReactNode };

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactElement {
  return (
    <View>
      <SectionHeader title={title} style={styles.header} />
      {children}
      {footnote ? (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.xs },
  footnote: { paddingTop: SPACE.sm },
});
