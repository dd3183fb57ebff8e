import {
  LANGUAGE_CODES,
  type LanguageCode,
  type LanguageSetting,
} from "@berapa/core/settings/language";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { IconTile } from "../primitives/icon-tile";
import { ListGroup } from "../primitives/list-group";
import { RadioRow } from "../primitives/radio-row";

/** Never translated, so that users can find their language from any other. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: "English",
  id: "Bahasa Indonesia",
  th: "ไทย",
  tr: "Türkçe",
};

type LanguagePickerProps = {
  language: LanguageSetting;
  /** The language that "system" resolves to. */
  systemLanguageCode: LanguageCode;
  onSelect(language: LanguageSetting): void;
};

export function LanguagePicker({
  language,
  systemLanguageCode,
  onSelect,
}: LanguagePickerProps): ReactElement {
  const t = useTranslate();
  return (
    <ListGroup role="radiogroup" aria-label={t("settings.display.language")}>
      <RadioRow
        icon={DeviceMobileIcon}
        title={t("settings.display.systemLanguage")}
        subtitle={LANGUAGE_NAMES[systemLanguageCode]}
        isSelected={language === "system"}
        onPress={() => onSelect("system")}
      />
      {LANGUAGE_CODES.map((languageCode) => (
        <RadioRow
          key={languageCode}
          leading={<IconTile text={languageCode.toUpperCase()} />}
          title={LANGUAGE_NAMES[languageCode]}
          aria-label={LANGUAGE_NAMES[languageCode]}
          accessibilityLanguage={languageCode}
          isSelected={language === languageCode}
          onPress={() => onSelect(languageCode)}
        />
      ))}
    </ListGroup>
  );
}
