import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme/tokens";
import { AppText } from "./app-text";
import { FieldError } from "./field-error";
import { InputBox, type InputBoxProps } from "./input-box";

type TextFieldProps = InputBoxProps & { label: string; errorMessage?: string };

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        returnKeyType="done"
        isInvalid={Boolean(errorMessage)}
        {...inputProps}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
