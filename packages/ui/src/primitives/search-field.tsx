import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { useTheme } from "../theme/theme";
import { IconButton } from "./icon-button";
import { InputBox, type InputBoxProps } from "./input-box";

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = InputBoxProps & {
  /** Also the field's name for screen readers. */
  placeholder: string;
};

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { placeholder, value, onChangeText } = inputProps;
  const { colors } = useTheme();
  const t = useTranslate();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      leading={<MagnifyingGlassIcon size={18} color={colors.textSecondary} />}
      trailing={
        value !== "" && (
          <IconButton
            icon={XCircleIcon}
            iconSize={20}
            iconWeight="fill"
            color="textSecondary"
            label={t("common.clearSearch")}
            onPress={() => onChangeText("")}
          />
        )
      }
      {...inputProps}
    />
  );
}
