import type { Translation } from "../../translation";
import type { result as english } from "../en/result";

export const result: Translation<typeof english> = {
  title: "Hasil",
  scannedPrice: "Harga pada label",
  typedPrice: "Harga yang Anda ketik",
  editedPrice: "Harga yang diubah",
  editPrice: "Ubah harga",
  convertedAmount: "Dalam mata uang Anda",
  addToTotal: "Tambah ke total",
  notSaved: "Belum ditambahkan. Coba lagi.",
  rateAge_other: "{{count, number}} hari lalu",
  customRate: "Kurs Anda",
  cardFee: "Termasuk biaya kartu {{percent}}",
  ratesUnavailable: "Kurs tidak tersedia — sambungkan internet sekali",
  convertedLater: "Akan dikonversi saat kurs tersedia.",
  thousands: {
    question: "Menu sering tidak menulis ribuan.",
    accept: "Pakai {{amount}}",
  },
  limitPreview: {
    remaining: "Menyisakan {{amount}} dari batas hari ini",
    exceeded: "Melebihi batas hari ini sebesar {{amount}}",
  },
};
