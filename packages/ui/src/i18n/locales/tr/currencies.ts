import type { Translation } from "../../translation";
import type { currencies as english } from "../en/currencies";

export const currencies: Translation<typeof english> = {
  home: {
    title: "Ana para birimi",
    subtitle: "Fiyatlar bu para birimine çevrilir",
  },
  source: {
    title: "Fiyatların para birimi",
    subtitle: "Taradığınız etiketlerdeki para birimi",
  },
  price: {
    title: "Bu fiyatın para birimi",
    subtitle: "Diğer fiyatlar değişmez",
    change: "Para birimini değiştir, {{currencyCode}}",
  },
  search: "Para birimi, kod veya ülke",
  recent: "Son kullanılanlar",
  suggested: "Önerilenler",
  all: "Tüm para birimleri",
  matchCount_one: "{{count, number}} sonuç",
  matchCount_other: "{{count, number}} sonuç",
  unitsPerHomeUnit: "{{homeCurrency}} başına {{rate}}",
  homeUnitsPerUnit: "{{rate}} {{homeCurrency}} değerinde",
  noMatch: {
    title: "Para birimi bulunamadı",
    message: "Bir ülke adı ya da THB gibi bir kod deneyin.",
  },
  suggestion: {
    question: "Ülke: {{regionName}}",
    accept: "{{currencyCode}} kullan",
  },
};
