import type { ComponentType } from "react";

export type Unsubscribe = () => void;

export type Clock = {
  getCurrentTime(): Date;
  /** IANA name, such as "Asia/Makassar". */
  getTimeZone(): string;
};

export type Connectivity = {
  checkIsOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type AppLifecycle = {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
};

export type DeviceLocale = {
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
};

export type DeviceInfo = {
  appVersion: string;
  getLocale(): DeviceLocale;
};

export type HapticEvent = "shutter" | "entryAdded" | "scanRejected" | "limitCrossed";

export type Haptics = {
  playFeedback(event: HapticEvent): void;
};

export type TextFile = { fileName: string; mimeType: string; text: string };

export type PickedFile = { sizeInBytes: number; readText(): Promise<string> };

export type Files = {
  /** Opens the system share sheet. Resolves when it closes, whether or not the file was sent. */
  shareFile(file: TextFile): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};

/** Dates are `YYYY-MM-DD`. */
export type DatePickerProps = {
  date: string;
  maximumDate: string;
  languageCode: string;
  colorScheme: "light" | "dark";
  accentColor: string;
  onSelect(date: string): void;
  onDismiss(): void;
};

/** The system calendar, shown while mounted: inline on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
