import { expect, it, vi } from "vitest";
import { deviceInfo } from "./device-info";

vi.mock("expo-constants", () => ({ default: {} }));
vi.mock("expo-localization", () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [
    { languageTag: "id-ID", languageCode: "in" },
    { languageTag: "en", languageCode: "en" },
  ],
}));

it('returns "id" for the legacy language code "in"', () => {
  expect(deviceInfo.getLocale().languageCodes).toEqual(["id", "en"]);
});
