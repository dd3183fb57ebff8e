import type { Translation } from "../../translation";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {
  subtitle: "Semua tersimpan di ponsel ini",
  showUsd: {
    title: "Tampilkan dolar AS",
    subtitle: "Di samping mata uang utama",
    subtitleForUsdHome: "Jika mata uang utama bukan USD",
  },
  limitSummary: {
    none: "Belum diatur",
    day: "{{amount}} sehari",
    week: "{{amount}} seminggu",
    month: "{{amount}} sebulan",
  },
  subscription: {
    free: "Paket gratis · 5 pindaian sehari",
    active: "Aktif",
    paidUntil: "berlaku sampai {{date}}",
    renewalUnconfirmed: "sambungkan internet untuk memastikan perpanjangan",
    restoreSubtitle: "Jika pernah berlangganan",
    manage: "Kelola langganan",
    manageSubtitle: "Ubah atau batalkan di toko",
  },
  backupSubtitle: "Spreadsheet atau file cadangan",
  diagnostics: {
    title: "Diagnostik",
    subtitle: "Log kesalahan, tanpa harga",
    share: "Bagikan log kesalahan",
    noErrors: "Belum ada kesalahan",
    errorCount_other: "{{count, number}} kesalahan tercatat",
  },
  version: "Berapa {{version}}",
  homeCurrency: {
    title: "Ubah ke {{currencyCode}}?",
    message:
      "Semua entri dihitung ulang ke {{currencyCode}} dengan kurs saat ini. Harga yang Anda pindai tidak berubah.",
    noRateTitle: "Tidak ada kurs {{previousCurrency}} ke {{currencyCode}}",
    noRateMessage:
      "Batas tidak bisa dikonversi. Entri tanpa kurs belum dikonversi sampai kursnya tersedia.",
    previousLimit: "Saat ini {{amount}}",
    limitRemoved: "Akan dihapus",
    confirm: "Ubah mata uang",
    progress: "Menghitung ulang entri",
    changed: "Mata uang utama kini {{currencyCode}}",
  },
  display: {
    title: "Bahasa dan tampilan",
    subtitle: "Format angka mengikuti wilayah ponsel",
    language: "Bahasa",
    systemLanguage: "Ikuti ponsel",
    appearance: "Tampilan",
    appearances: {
      system: "Sistem",
      light: "Terang",
      dark: "Gelap",
    },
  },
};
