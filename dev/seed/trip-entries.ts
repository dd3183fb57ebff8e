import type { Category } from "@berapa/core/entries/category";
import type { SeedEntry } from "./seed-records";

const DAYS_PER_CITY = 14;

/** Occurs every `intervalDays` days, taking its `amounts` in turn. */
type Purchase = {
  localTime: string;
  intervalDays: number;
  category: Category;
  note: string | null;
  amounts: string[];
  quantity?: number;
};

type City = { sourceCurrency: string; sessionNames: string[]; purchases: Purchase[] };

// biome-ignore format: one purchase per line keeps the table readable.
const CITIES_NEWEST_FIRST: City[] = [
  {
    sourceCurrency: "IDR",
    sessionNames: ["Ubud", "Sidemen", "Nusa Penida", "Canggu"],
    purchases: [
      { localTime: "08:02", intervalDays: 1, category: "groceries", note: null, amounts: ["48000", "72500", "36000"] },
      { localTime: "08:40", intervalDays: 2, category: "food", note: "Kopi Bali", amounts: ["35000", "28000"], quantity: 2 },
      { localTime: "10:15", intervalDays: 3, category: "transport", note: "Scooter rental", amounts: ["90000", "150000"] },
      { localTime: "11:05", intervalDays: 5, category: "shopping", note: "Batik sarong", amounts: ["180000", "820000", "240000"] },
      { localTime: "11:45", intervalDays: 1, category: "food", note: "Nasi campur", amounts: ["85000", "215000", "320000", "165000"] },
    ],
  },
  {
    sourceCurrency: "THB",
    sessionNames: ["Chatuchak weekend", "Chinatown", "Ayutthaya", "Sukhumvit"],
    purchases: [
      { localTime: "08:25", intervalDays: 2, category: "groceries", note: null, amounts: ["142", "89.50", "216"] },
      { localTime: "09:50", intervalDays: 1, category: "transport", note: "Skytrain", amounts: ["47", "62", "35"], quantity: 2 },
      { localTime: "13:10", intervalDays: 1, category: "food", note: "Pad kra pao", amounts: ["120", "95", "180", "140"] },
      { localTime: "16:30", intervalDays: 4, category: "shopping", note: null, amounts: ["851", "390", "1590"] },
      { localTime: "19:45", intervalDays: 3, category: "food", note: "Night market", amounts: ["340", "520"] },
    ],
  },
  {
    sourceCurrency: "TRY",
    sessionNames: ["Kadıköy", "Grand Bazaar", "Princes’ Islands", "Galata"],
    purchases: [
      { localTime: "08:15", intervalDays: 1, category: "food", note: "Simit and çay", amounts: ["65", "80"], quantity: 2 },
      { localTime: "10:30", intervalDays: 2, category: "transport", note: "Ferry", amounts: ["59.28", "53.20"] },
      { localTime: "14:20", intervalDays: 5, category: "shopping", note: "İznik tiles", amounts: ["1299.90", "2450", "640"] },
      { localTime: "17:05", intervalDays: 3, category: "groceries", note: null, amounts: ["284.75", "412.40"] },
      { localTime: "20:10", intervalDays: 1, category: "food", note: "Dinner", amounts: ["620", "480", "910"] },
    ],
  },
];

function createDayEntries(city: City, dayIndex: number, daysAgo: number): SeedEntry[] {
  const sessionIndex = Math.floor((dayIndex * city.sessionNames.length) / DAYS_PER_CITY);
  return city.purchases
    .filter(({ intervalDays }) => dayIndex % intervalDays === 0)
    .map(({ intervalDays, amounts, ...fields }) => ({
      ...fields,
      daysAgo,
      sourceCurrency: city.sourceCurrency,
      sourceAmount: amounts[(dayIndex / intervalDays) % amounts.length] ?? "1",
      sessionName: daysAgo === 0 ? undefined : city.sessionNames[sessionIndex],
    }));
}

/** Six weeks through Istanbul, Bangkok and Bali, oldest first. Today is the open session. */
export function createTripEntries(): SeedEntry[] {
  const entriesByDay = CITIES_NEWEST_FIRST.flatMap((city, cityIndex) =>
    Array.from({ length: DAYS_PER_CITY }, (_, dayIndex) =>
      createDayEntries(city, dayIndex, cityIndex * DAYS_PER_CITY + dayIndex),
    ),
  );
  return entriesByDay.reverse().flat();
}
