import { configureSync, type LogRecord } from "@logtape/logtape";
import { z } from "zod";
import { useStore } from "zustand";
import { type AppStores, useAppStores } from "../app/app-stores";
import { LOG_CATEGORY } from "./log-error";

const MAX_LOG_RECORD_COUNT = 50;

export const diagnosticsLogSchema = z.array(z.string());

/** Records errors on the device while `diagnosticsOptIn` is true, and erases them when it is not. */
export function startDiagnosticsLog({ diagnostics, settings, services }: AppStores): void {
  function appendRecord(record: LogRecord): void {
    if (settings.getState().diagnosticsOptIn) {
      const text = `${services.clock.getCurrentTime().toISOString()} ${record.message.join("")}`;
      diagnostics.setState(({ value }) => ({
        value: [...(value ?? []), text].slice(-MAX_LOG_RECORD_COUNT),
      }));
    }
  }

  function eraseLogAfterOptOut(): void {
    if (!settings.getState().diagnosticsOptIn && diagnostics.getState().value !== null) {
      diagnostics.setState({ value: null });
    }
  }

  configureSync({
    reset: true,
    sinks: { diagnostics: appendRecord },
    loggers: [
      { category: LOG_CATEGORY, sinks: ["diagnostics"] },
      { category: ["logtape", "meta"], sinks: [], lowestLevel: "warning" },
    ],
  });
  eraseLogAfterOptOut();
  settings.subscribe(eraseLogAfterOptOut);
}

export function useDiagnosticsRecordCount(): number {
  return useStore(useAppStores().diagnostics, ({ value }) => value?.length ?? 0);
}

export function shareDiagnosticsLog({ diagnostics, services }: AppStores): Promise<void> {
  const records = diagnostics.getState().value ?? [];
  return services.files.shareFile({
    fileName: "berapa-diagnostics.txt",
    mimeType: "text/plain",
    text: [`Berapa ${services.deviceInfo.appVersion}`, ...records].join("\n"),
  });
}
