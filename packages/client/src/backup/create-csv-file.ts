import { isDateInRange } from "@berapa/core/calendar/local-date";
import type { Entry } from "@berapa/core/entries/entry";
import type { Session } from "@berapa/core/sessions/session";
import Papa from "papaparse";
import type { AppStores } from "../app/app-stores";
import { visitMonths } from "../journal/journal-months";
import { loadSessionsById } from "../journal/journal-sessions";
import type { JournalMonth } from "../journal/journal-state";
import { getUnlockedRange } from "../journal/unlocked-range";
import type { ProgressListener } from "../time/time-slicing";
import type { ExportedFile } from "./create-backup-file";

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";

/** A matching cell gets a leading apostrophe, so that a spreadsheet does not evaluate it. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

type CsvCell = string | number | null | undefined;

const CSV_COLUMNS: Record<string, (entry: Entry, session: Session | undefined) => CsvCell> = {
  date: (entry) => entry.localDate,
  time: (entry) => entry.localTime,
  session: (_entry, session) => session?.name,
  category: (entry) => entry.category,
  note: (entry) => entry.note,
  quantity: (entry) => entry.quantity,
  unit_price: (entry) => entry.sourceAmount,
  currency: (entry) => entry.sourceCurrency,
  home_amount: (entry) => entry.homeAmount,
  home_currency: (entry) => entry.homeCurrency,
  usd_amount: (entry) => entry.usdAmount,
  rate_date: (entry) => entry.rateDate,
  rate_type: (entry) => (entry.customRate === null ? "market" : "custom"),
  card_fee_percent: (entry) => entry.cardFeePercent,
};

function formatRows(rows: CsvCell[][]): string {
  const text = Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PATTERN });
  // Unlike `+`, `join` copies `text` into one flat string, which frees the fragment of each cell.
  return [text, LINE_END].join("");
}

/** Holds the days that the user's tier may see, oldest first. */
export async function createCsvFile(
  stores: AppStores,
  onProgress?: ProgressListener,
): Promise<ExportedFile> {
  const unlockedRange = getUnlockedRange(stores);
  const sessionsById = await loadSessionsById(stores);
  const cellGetters = Object.values(CSV_COLUMNS);
  const textByMonth: string[] = [];
  let entryCount = 0;

  function createRow(entry: Entry): CsvCell[] {
    const session = sessionsById.get(entry.sessionId);
    return cellGetters.map((getCell) => getCell(entry, session));
  }

  function addMonth({ entries }: JournalMonth): void {
    const rows = entries
      .filter((entry) => isDateInRange(entry.localDate, unlockedRange))
      .map(createRow);
    if (rows.length > 0) {
      textByMonth.unshift(formatRows(rows.reverse()));
      entryCount += rows.length;
    }
  }

  await visitMonths(stores, unlockedRange, addMonth, { onProgress });
  const text = BYTE_ORDER_MARK + formatRows([Object.keys(CSV_COLUMNS)]) + textByMonth.join("");
  const fileName = `berapa-entries-${stores.time.getState().localDate}.csv`;
  return { file: { fileName, mimeType: "text/csv", text }, entryCount };
}
