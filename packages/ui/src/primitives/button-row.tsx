import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme/tokens";
import { Button, type ButtonProps } from "./button";

type ButtonRowProps = { secondaryAction: ButtonProps; primaryAction: ButtonProps };

/** A text button beside a wide main button. They stack when their labels do not fit one line. */
export function ButtonRow({ secondaryAction, primaryAction }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="text" style={styles.secondary} {...secondaryAction} />
      <Button style={styles.primary} {...primaryAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap-reverse", columnGap: SPACE.sm, rowGap: SPACE.xs },
  secondary: { flexGrow: 1, maxWidth: "100%" },
  primary: { flexGrow: 20, maxWidth: "100%" },
});
