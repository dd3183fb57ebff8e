import type { Translation } from "../../translation";
import type { currencies as english } from "../en/currencies";

export const currencies: Translation<typeof english> = {
  home: {
    title: "Mata uang utama",
    subtitle: "Harga dikonversi ke mata uang ini",
  },
  source: {
    title: "Mata uang harga",
    subtitle: "Mata uang pada label yang Anda pindai",
  },
  price: {
    title: "Mata uang harga ini",
    subtitle: "Mata uang harga lain tidak berubah",
    change: "Ubah mata uang, {{currencyCode}}",
  },
  search: "Mata uang, kode, atau negara",
  recent: "Terakhir dipakai",
  suggested: "Disarankan",
  all: "Semua mata uang",
  matchCount_other: "{{count, number}} hasil",
  unitsPerHomeUnit: "{{rate}} per {{homeCurrency}}",
  homeUnitsPerUnit: "senilai {{rate}} {{homeCurrency}}",
  noMatch: {
    title: "Mata uang tidak ditemukan",
    message: "Coba nama negara, atau kode seperti THB.",
  },
  suggestion: {
    question: "Sedang di {{regionName}}?",
    accept: "Pakai {{currencyCode}}",
  },
};
