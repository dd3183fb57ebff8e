import type { ZodType } from "zod";
import type { Database } from "./database";
import type { Pages } from "./pages";
import { parseJson } from "./parse-json";
import { createRecordChange } from "./records";
import type { StorageChange } from "./write-buffer";

function createPageChange(key: string, page: unknown[]): StorageChange {
  return createRecordChange(key, page.length === 0 ? null : page);
}

/** A page with invalid content is quarantined whole, and keeps its valid items. */
async function readPage<Item>(
  database: Database,
  key: string,
  itemSchema: ZodType<Item>,
): Promise<Item[]> {
  const text = await database.readValue(key);
  if (text === null) {
    return [];
  }
  const json = parseJson(text);
  const storedItems: unknown[] = Array.isArray(json) ? json : [json];
  const validItems = storedItems
    .map((item) => itemSchema.safeParse(item).data)
    .filter((item) => item !== undefined);
  if (validItems.length < storedItems.length) {
    database.quarantineValue(key, text);
    database.writeInBackground([createPageChange(key, validItems)]);
  }
  return validItems;
}

/** Page `index` is stored under `keyPrefix` + `index`; an empty page has no key. */
export async function readPages<Item>(
  database: Database,
  keyPrefix: string,
  itemSchema: ZodType<Item>,
): Promise<Pages<Item>> {
  const sparsePages: (Item[] | undefined)[] = [];
  for (const key of database.listKeys(keyPrefix)) {
    sparsePages[Number(key.slice(keyPrefix.length))] = await readPage(database, key, itemSchema);
  }
  return Array.from(sparsePages, (page) => page ?? []);
}

export function listPageChanges<Item>(
  keyPrefix: string,
  previousPages: Pages<Item>,
  nextPages: Pages<Item>,
): StorageChange[] {
  return nextPages.flatMap((page, index) =>
    page === previousPages[index] ? [] : createPageChange(`${keyPrefix}${index}`, page),
  );
}
