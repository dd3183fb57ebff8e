import { UNBOUNDED_DATE_RANGE } from "@berapa/core/journal/history-lock";
import type { AppStores } from "../app/app-stores";
import type { TextFile } from "../device/device-services";
import { visitMonths } from "../journal/journal-months";
import { loadSessionsById } from "../journal/journal-sessions";
import { syncCurrentTime } from "../time/current-time";
import type { ProgressListener } from "../time/time-slicing";
import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION } from "./backup-format";

export type ExportedFile = { file: TextFile; entryCount: number };

/** Holds every entry on every tier, one per line, oldest month first. */
export async function createBackupFile(
  stores: AppStores,
  onProgress?: ProgressListener,
): Promise<ExportedFile> {
  const { instant, localDate } = syncCurrentTime(stores);
  const sessions = [...(await loadSessionsById(stores)).values()];
  const sessionLines = sessions.map((session) =>
    JSON.stringify({ ...session, dateRange: undefined }),
  );

  // Serialized a month at a time: one JSON.stringify over ten years of entries would block the UI.
  const entryLinesByMonth: string[][] = [];
  await visitMonths(
    stores,
    UNBOUNDED_DATE_RANGE,
    ({ pages }) =>
      entryLinesByMonth.unshift(
        pages.flat().map((entry) => JSON.stringify({ ...entry, rawText: undefined })),
      ),
    { onProgress },
  );
  const entryLines = entryLinesByMonth.flat();

  const text = `{
"format": "${BACKUP_FORMAT_NAME}",
"version": ${BACKUP_FORMAT_VERSION},
"createdAt": "${instant}",
"settings": ${JSON.stringify(stores.settings.getState())},
"sessions": [
${sessionLines.join(",\n")}
],
"entries": [
${entryLines.join(",\n")}
]
}
`;
  const file = { fileName: `berapa-backup-${localDate}.json`, mimeType: "application/json", text };
  return { file, entryCount: entryLines.length };
}
