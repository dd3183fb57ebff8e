import { createTestStores } from "@berapa/test/support/test-stores";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { purchasePlan } from "../billing/billing-actions";
import { createCsvFile } from "./create-csv-file";

const weekBoundaryEntries = [
  { sourceAmount: "1000", daysAgo: 7 },
  { sourceAmount: "2000", daysAgo: 6 },
];

async function exportRows(stores) {
  const { file } = await createCsvFile(stores);
  return Papa.parse(file.text, { header: true, skipEmptyLines: true }).data;
}

async function exportSessionName(sessionName) {
  const [row] = await exportRows(
    await createTestStores({ entries: [{ sourceAmount: "1000", sessionName }] }),
  );
  return row.session;
}

describe("createCsvFile", () => {
  it("writes a byte order mark, ISO dates and dot decimals in a Turkish app", async () => {
    const stores = await createTestStores({
      settings: { language: "tr", homeCurrency: "EUR" },
      entries: [{ sourceAmount: "1299.90", sourceCurrency: "TRY", quantity: 2, category: "food" }],
    });
    expect((await createCsvFile(stores)).file.text.split("\r\n")).toEqual([
      "\ufeffdate,time,session,category,note,quantity,unit_price,currency,home_amount,home_currency,usd_amount,rate_date,rate_type,card_fee_percent",
      "2027-01-09,09:00,,food,,2,1299.90,TRY,52.00,EUR,65.00,2027-01-09,market,",
      "",
    ]);
  });

  it.each(["Kadıköy ตลาด", 'Dinner, "Joe\'s"', "two\nlines"])(
    "preserves the session name %j",
    async (sessionName) => {
      expect(await exportSessionName(sessionName)).toBe(sessionName);
    },
  );

  it.each(["=1+1", "+62 taxi", "-5", "@SUM(A1)", "=1+1\n2"])(
    "marks the session name %j as text",
    async (sessionName) => {
      expect(await exportSessionName(sessionName)).toBe(`'${sessionName}`);
    },
  );

  it("leaves out the locked days of a free user", async () => {
    const rows = await exportRows(await createTestStores({ entries: weekBoundaryEntries }));
    expect(rows.map((row) => row.date)).toEqual(["2027-01-03"]);
  });

  it("includes every day for Pro", async () => {
    const stores = await createTestStores({ entries: weekBoundaryEntries });
    await purchasePlan(stores, "monthly");
    expect((await exportRows(stores)).map((row) => row.date)).toEqual(["2027-01-02", "2027-01-03"]);
  });
});
