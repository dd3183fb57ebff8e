import type { Translation } from "../../translation";
import type { entry as english } from "../en/entry";

export const entry: Translation<typeof english> = {
  editorTitle: "Ubah entri",
  price: "Harga",
  note: "Catatan",
  notePlaceholder: "Untuk apa?",
  date: "Tanggal",
  changeDate: "Ubah tanggal: {{date}}",
  lockedDate: {
    title: "Hari itu lebih dari seminggu lalu",
    message: "Jurnal hanya menampilkan entri ini dengan Pro.",
  },
  deleted: "Entri dihapus",
  scanPrice: "Pindai harga",
  unconverted: {
    count_other: "{{count, number}} belum dikonversi",
    notice_other:
      "{{count, number}} entri belum dikonversi dan akan dihitung setelah kurs tersedia.",
  },
};
