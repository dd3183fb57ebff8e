import { APPEARANCES, type Appearance } from "@berapa/core/settings/settings";
import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { ListGroup } from "../primitives/list-group";
import { RadioRow } from "../primitives/radio-row";

const APPEARANCE_ICONS = { system: CircleHalfIcon, light: SunIcon, dark: MoonIcon };

type AppearancePickerProps = { appearance: Appearance; onSelect(appearance: Appearance): void };

export function AppearancePicker({ appearance, onSelect }: AppearancePickerProps): ReactElement {
  const t = useTranslate();
  return (
    <ListGroup role="radiogroup" aria-label={t("settings.display.appearance")}>
      {APPEARANCES.map((option) => (
        <RadioRow
          key={option}
          icon={APPEARANCE_ICONS[option]}
          title={t(`settings.display.appearances.${option}`)}
          isSelected={option === appearance}
          onPress={() => onSelect(option)}
        />
      ))}
    </ListGroup>
  );
}
