import type { Translation } from "../../translation";
import type { summaries as english } from "../en/summaries";

export const summaries: Translation<typeof english> = {
  subtitle: "Ke mana saja uang Anda",
  period: "Periode",
  week: {
    label: "Minggu",
    previous: "Minggu sebelumnya",
    next: "Minggu berikutnya",
    empty: "Tidak ada entri pada minggu ini",
    locked: "Lihat ringkasan mingguan",
  },
  month: {
    label: "Bulan",
    previous: "Bulan sebelumnya",
    next: "Bulan berikutnya",
    empty: "Tidak ada entri pada bulan ini",
    locked: "Lihat ringkasan bulanan",
  },
  emptyMessage: "Harga yang Anda tambahkan tampil di sini per hari dan kategori.",
  lockedMessage: "Pengeluaran harian dan kategori, per minggu atau bulan.",
  unlock: "Buka dengan Pro",
  remaining: "Sisa {{amount}} dari {{limit}}",
  excess: "Lebih {{amount}} dari batas {{limit}}",
  dailyAverage: "{{amount}} sehari",
  chart: {
    label: "Pengeluaran harian",
    limitLine: "Batas · {{amount}} sehari",
    day: "{{date}}: {{amount}}",
    dayOverLimit: "{{date}}: {{amount}}, melebihi batas",
  },
};
