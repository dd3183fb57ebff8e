import { addDays, getPeriodRange } from "@berapa/core/calendar/local-date";
import { sumEntries } from "@berapa/core/entries/entry-totals";
import { UNBOUNDED_DATE_RANGE } from "@berapa/core/journal/history-lock";
import { createJournalDays } from "@berapa/core/journal/journal-days";
import { summarizePeriod } from "@berapa/core/summaries/period-summary";
import { createTestDraft } from "@berapa/test/support/create-test-entry";
import { createTestStores, loadEntries, restartStores } from "@berapa/test/support/test-stores";
import fc from "fast-check";
import { expect, it } from "vitest";
import { changeHomeCurrency } from "../settings/settings-actions";
import { addEntry, deleteEntry, undoDeletion, updateEntry } from "./entry-actions";
import { clearOpenSession, startNewSession } from "./session-actions";

// The model is a list of whole-euro rows, whose value in each home currency is exact in a float.
const UNITS_PER_EURO = { EUR: 1, USD: 1.25, THB: 40, IDR: 20_000 };
const DAY_MS = 86_400_000;

/** Each operation changes both `state.stores` and the model; `value` is a random integer. */
const OPERATIONS = {
  async addEntry(state, value) {
    const euroAmount = value + 1;
    const entry = await addEntry(
      state.stores,
      createTestDraft({ sourceAmount: `${euroAmount * 20_000}` }),
    );
    state.rows.push({ entry, euroAmount, date: state.today, sessionIndex: state.sessionIndex });
  },
  async editEntry(state, value) {
    const row = state.rows[value % state.rows.length];
    if (row) {
      row.euroAmount += 1;
      row.date = addDays(state.today, -value);
      row.entry = await updateEntry(state.stores, row.entry, {
        sourceAmount: `${row.euroAmount * 20_000}`,
        localDate: row.date,
      });
    }
  },
  async deleteEntry(state, value) {
    const rows = state.rows.splice(value % state.rows.length, 1);
    if (rows[0]) {
      state.lastDeletion = { rows, records: await deleteEntry(state.stores, rows[0].entry) };
    }
  },
  async clearSession(state) {
    const rows = state.rows.filter((row) => row.sessionIndex === state.sessionIndex);
    state.rows = state.rows.filter((row) => !rows.includes(row));
    state.lastDeletion = { rows, records: await clearOpenSession(state.stores) };
  },
  async undoDeletion(state) {
    if (state.lastDeletion) {
      await undoDeletion(state.stores, state.lastDeletion.records);
      state.rows.push(...state.lastDeletion.rows);
      state.lastDeletion = null;
    }
  },
  async startSession(state) {
    await startNewSession(state.stores, null);
    state.sessionIndex += 1;
  },
  async changeHomeCurrency(state, value) {
    const currencyCodes = Object.keys(UNITS_PER_EURO);
    state.homeCurrency = currencyCodes[value % currencyCodes.length];
    await changeHomeCurrency(state.stores, state.homeCurrency);
  },
  async advanceDays(state, value) {
    const dayCount = value % 20;
    state.stores.services.clock.advanceTime(dayCount * DAY_MS);
    state.today = addDays(state.today, dayCount);
  },
  async restartApp(state) {
    state.stores = await restartStores(state.stores);
  },
};

async function readScreenAmounts({ stores, today, homeCurrency }) {
  const { openSession } = stores.journal.getState();
  const sessionEntries = (await loadEntries(stores, openSession.dateRange)).filter(
    (entry) => entry.sessionId === openSession.id,
  );
  const monthEntries = await loadEntries(stores, getPeriodRange("month", today));
  const summary = summarizePeriod(monthEntries, {
    period: "month",
    date: today,
    today,
    homeCurrency,
    activeLimits: [],
  });
  const days = createJournalDays(await loadEntries(stores), UNBOUNDED_DATE_RANGE, homeCurrency);
  return {
    total: Number(sumEntries(sessionEntries, homeCurrency).homeAmount),
    summary: Number(summary.totals.homeAmount),
    journal: Object.fromEntries(days.map((day) => [day.date, Number(day.totals.homeAmount)])),
  };
}

function calculateModelAmounts({ rows, today, homeCurrency, sessionIndex }) {
  function sumRows(isIncluded) {
    return rows
      .filter(isIncluded)
      .reduce((sum, row) => sum + row.euroAmount * UNITS_PER_EURO[homeCurrency], 0);
  }
  return {
    total: sumRows((row) => row.sessionIndex === sessionIndex),
    summary: sumRows((row) => row.date.slice(0, 7) === today.slice(0, 7)),
    journal: Object.fromEntries(
      rows.map(({ date }) => [date, sumRows((row) => row.date === date)]),
    ),
  };
}

it("keeps Total, Journal and Summaries equal to a model across random operations and restarts", async () => {
  const stepArbitrary = fc.tuple(
    fc.oneof(fc.constant("addEntry"), {
      arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)),
      weight: 3,
    }),
    fc.nat(99),
  );
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: "max" }),
    async (steps) => {
      const state = {
        stores: await createTestStores(),
        rows: [],
        today: "2027-01-09",
        homeCurrency: "USD",
        sessionIndex: 0,
        lastDeletion: null,
      };
      for (const [operationName, value] of steps) {
        await OPERATIONS[operationName](state, value);
      }
      expect(await readScreenAmounts(state)).toEqual(calculateModelAmounts(state));
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 200 });
});
