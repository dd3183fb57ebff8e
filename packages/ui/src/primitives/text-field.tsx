import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme/tokens";
import { AppText } from "./app-text";
import { InputBox, type InputBoxProps } from "./input-box";

type TextFieldProps = InputBoxProps & { label: string };

export function TextField({ label, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <InputBox aria-label={label} returnKeyType="done" {...inputProps} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
