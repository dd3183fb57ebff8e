import type { DeviceInfo, DeviceLocale } from "@berapa/client/device/device-services";
import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";

/** Before version 15, Android reports `languageCode` "in" for Indonesian; its tag has "id". */
function getLanguageCode(languageTag: string): string {
  const [languageCode = languageTag] = languageTag.split("-");
  return languageCode;
}

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const { regionCode, decimalSeparator, digitGroupingSeparator } = locales[0];
  return {
    languageCodes: locales.map((locale) => getLanguageCode(locale.languageTag)),
    regionCode,
    decimalSeparator: decimalSeparator ?? ".",
    groupSeparator: digitGroupingSeparator ?? ",",
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}

export const deviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? "",
  getLocale,
};
