import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../primitives/app-text";
import { ListGroup } from "../primitives/list-group";
import { Screen } from "../shell/screen";
import { ScreenHeader } from "../shell/screen-header";
import { SPACE } from "../theme/tokens";

type LegalDocumentProps = {
  title: string;
  subtitle: string;
  sections: { title: string; text: string }[];
  onBack(): void;
};

/** Each section is focusable, so that a hardware keyboard can scroll the text. */
export function LegalDocument({ sections, ...headerProps }: LegalDocumentProps): ReactElement {
  return (
    <Screen header={<ScreenHeader {...headerProps} />}>
      <ListGroup>
        {sections.map(({ title, text }) => (
          <View key={title} tabIndex={0} style={styles.section}>
            <AppText role="heading" variant="rowTitle">
              {title}
            </AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {text}
            </AppText>
          </View>
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs, paddingHorizontal: SPACE.cardPadding, paddingVertical: SPACE.lg },
});
