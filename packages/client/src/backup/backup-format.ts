import { entrySchema } from "@berapa/core/entries/entry";
import { applyStoredTerms } from "@berapa/core/entries/recalculate-entry";
import { sessionSchema } from "@berapa/core/sessions/session";
import { settingsSchema } from "@berapa/core/settings/settings";
import { z } from "zod";

// Backup format version 1; docs/storage.md describes it.

export const BACKUP_FORMAT_NAME = "berapa-backup";
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_SIZE_IN_MEGABYTES = 50;

/** JSON tools can rewrite an instant with a UTC offset. Stored instants sort as UTC strings. */
const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString());

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.int().positive(),
});

/** The items of `sessions` and `entries` are validated one by one, in time slices. */
export const backupBodySchema = z.object({
  createdAt: instantSchema,
  settings: settingsSchema,
  sessions: z.array(z.unknown()),
  entries: z.array(z.unknown()),
});

/** The converted amounts are derived again, so that they agree with a price edited in the file. */
export const backupEntrySchema = entrySchema
  .omit({ rawText: true })
  .extend({ createdAt: instantSchema })
  .transform((entry) => applyStoredTerms({ ...entry, rawText: "" }));

export const backupSessionSchema = sessionSchema
  .omit({ dateRange: true })
  .extend({ startedAt: instantSchema, closedAt: instantSchema.nullable() })
  .transform((session) => ({ ...session, dateRange: null }));
