import type { Entry } from "@berapa/core/entries/entry";
import { closeSession, type Session } from "@berapa/core/sessions/session";
import type { Settings } from "@berapa/core/settings/settings";
import { type ZodType, z } from "zod";
import { splitIntoPages } from "../storage/pages";
import { parseJson } from "../storage/parse-json";
import { type ProgressListener, visitInTimeSlices } from "../time/time-slicing";
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  backupBodySchema,
  backupEntrySchema,
  backupHeaderSchema,
  backupSessionSchema,
} from "./backup-format";

/** `sessions` are closed, and no ID is repeated. */
export type Backup = {
  createdAt: string;
  settings: Settings;
  sessions: Session[];
  entries: Entry[];
};

export type BackupRefusal =
  | { cause: "tooLarge" | "unreadable" | "empty" | "notBackup" | "truncated" | "newerVersion" }
  /** `fieldPath` is a path in the file, such as "entries.12.sourceAmount". */
  | { cause: "invalidField"; fieldPath: string };

export class BackupRefusedError extends Error {
  readonly refusal: BackupRefusal;

  constructor(refusal: BackupRefusal) {
    super(`Backup refused with cause "${refusal.cause}"`);
    this.refusal = refusal;
  }
}

/** One of these appears near the start of a backup, whatever its key order. */
const BACKUP_MARKERS = [`"${BACKUP_FORMAT_NAME}"`, '"homeCurrency"', '"closedAt"'];

function getMalformedJsonCause(text: string): "empty" | "truncated" | "notBackup" {
  if (text === "") {
    return "empty";
  }
  return BACKUP_MARKERS.some((marker) => text.includes(marker)) ? "truncated" : "notBackup";
}

function parseField<Value>(
  schema: ZodType<Value>,
  json: unknown,
  path: (string | number)[],
): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    const fieldPath = [...path, ...(result.error.issues[0]?.path ?? [])].join(".");
    throw new BackupRefusedError({ cause: "invalidField", fieldPath });
  }
  return result.data;
}

/** Of the items that repeat an ID, as in a merged file, the first is kept. */
async function parseItems<Item extends { id: string }>(
  schema: ZodType<Item>,
  jsonItems: unknown[],
  fieldName: string,
  onProgress?: ProgressListener,
): Promise<Item[]> {
  const compiledSchema = z.compile(schema);
  const itemsById = new Map<string, Item>();
  function parseBatch(indices: number[]): void {
    for (const index of indices) {
      const item = parseField(compiledSchema, jsonItems[index], [fieldName, index]);
      if (!itemsById.has(item.id)) {
        itemsById.set(item.id, item);
      }
    }
  }
  await visitInTimeSlices(splitIntoPages([...jsonItems.keys()]), parseBatch, { onProgress });
  return [...itemsById.values()];
}

/** Validates the whole of `fileText`. Rejects with `BackupRefusedError`. */
export async function parseBackup(
  fileText: string,
  onProgress?: ProgressListener,
): Promise<Backup> {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined) {
    throw new BackupRefusedError({ cause: getMalformedJsonCause(text) });
  }
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new BackupRefusedError({ cause: "notBackup" });
  }
  if (header.data.version > BACKUP_FORMAT_VERSION) {
    throw new BackupRefusedError({ cause: "newerVersion" });
  }

  const { createdAt, settings, ...body } = parseField(backupBodySchema, json, []);
  const sessions = await parseItems(backupSessionSchema, body.sessions, "sessions");
  return {
    createdAt,
    settings,
    sessions: sessions.map((session) => closeSession(session, session.closedAt ?? createdAt)),
    entries: await parseItems(backupEntrySchema, body.entries, "entries", onProgress),
  };
}
