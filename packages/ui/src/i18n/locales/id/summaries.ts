import type { Translation } from "../../translation";
import type { summaries as english } from "../en/summaries";

export const summaries: Translation<typeof english> = {
  subtitle: "Ke mana uang Anda pergi",
  period: "Periode",
  week: {
    label: "Minggu",
    previous: "Minggu sebelumnya",
    next: "Minggu berikutnya",
    empty: "Tidak ada entri pada minggu ini",
    locked: "Lihat sekilas minggu Anda",
  },
  month: {
    label: "Bulan",
    previous: "Bulan sebelumnya",
    next: "Bulan berikutnya",
    empty: "Tidak ada entri pada bulan ini",
    locked: "Lihat sekilas bulan Anda",
  },
  emptyMessage: "Harga yang Anda tambahkan tampil di sini per hari dan kategori.",
  lockedMessage: "Pengeluaran harian dan kategori, per minggu atau bulan.",
  unlock: "Buka dengan Pro",
  remaining: "Sisa {{amount}} dari {{limit}}",
  excess: "Lebih {{amount}} dari batas {{limit}}",
  dailyAverage: "{{amount}} per hari",
  chart: {
    label: "Pengeluaran harian",
    limitLine: "Batas · {{amount}} per hari",
    day: "{{date}}: {{amount}}",
    dayOverLimit: "{{date}}: {{amount}}, melebihi batas",
  },
};
