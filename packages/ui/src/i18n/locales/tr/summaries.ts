import type { Translation } from "../../translation";
import type { summaries as english } from "../en/summaries";

export const summaries: Translation<typeof english> = {
  subtitle: "Paranız nereye gitti",
  period: "Dönem",
  week: {
    label: "Hafta",
    previous: "Önceki hafta",
    next: "Sonraki hafta",
    empty: "Bu hafta kayıt yok",
    locked: "Haftanızı bir bakışta görün",
  },
  month: {
    label: "Ay",
    previous: "Önceki ay",
    next: "Sonraki ay",
    empty: "Bu ay kayıt yok",
    locked: "Ayınızı bir bakışta görün",
  },
  emptyMessage: "Eklediğiniz fiyatlar burada güne ve kategoriye göre görünür.",
  lockedMessage: "Günlük harcama ve kategoriler, haftalık ya da aylık.",
  unlock: "Pro ile kilidi aç",
  remaining: "{{limit}} limitten {{amount}} kaldı",
  excess: "Limit {{limit}}, aşım {{amount}}",
  dailyAverage: "Günde {{amount}}",
  chart: {
    label: "Günlük harcama",
    limitLine: "Limit · günde {{amount}}",
    day: "{{date}}: {{amount}}",
    dayOverLimit: "{{date}}: {{amount}}, limitin üzerinde",
  },
};
