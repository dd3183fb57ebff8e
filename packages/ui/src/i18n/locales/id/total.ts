import type { Translation } from "../../translation";
import type { total as english } from "../en/total";

export const total: Translation<typeof english> = {
  subtitle: "Sekeranjang, semeja, atau seharian",
  started: "Mulai {{start}}",
  empty: "Pindai harga untuk mulai menjumlah.",
  thisSession: "Sesi ini",
  needsRates: "Tersedia setelah semua entri dikonversi",
  newSession: {
    title: "Sesi baru",
    subtitle: "Sesi ini ditutup dan tetap ada di Jurnal",
    nameLabel: "Nama sesi yang ditutup (opsional)",
    submit: "Mulai sesi baru",
    done: "Sesi disimpan di Jurnal",
  },
  clear: {
    subtitle: "Hapus semua entri sesi ini",
    title_other: "Hapus {{count, number}} entri?",
    message: "Entri juga dihapus dari Jurnal. Untuk menyimpannya, mulai sesi baru.",
    confirm: "Hapus entri",
    done_other: "{{count, number}} entri dihapus",
  },
  surcharge: {
    service: {
      title: "Tambah biaya layanan",
      note: "Layanan {{percent}}",
    },
    tax: {
      title: "Tambah pajak",
      note: "Pajak {{percent}}",
    },
    subtitle: "Persentase dari {{amount}}",
    prompt: "Masukkan persentase di tagihan",
    preview: "Menambah {{amount}}",
    tooSmall: "Terlalu kecil. Masukkan persentase lebih besar.",
    submit: "Tambah ke total",
  },
  split: {
    title: "Bagi tagihan",
    menuSubtitle: "Lihat bagian tiap orang",
    subtitle: "Semua bagian berjumlah tepat {{amount}}",
    people: "Orang",
    equalShare: "Tiap orang membayar",
    share_other: "{{count, number}} orang, per orang",
  },
};
