import type { Translation } from "../../translation";
import type { recovery as english } from "../en/recovery";

export const recovery: Translation<typeof english> = {
  readFailure: {
    title: "Jurnal tidak bisa dibuka",
    message:
      "Penyimpanan ponsel tidak merespons. Tidak ada yang diubah atau dihapus. Coba lagi, atau mulai ulang ponsel.",
  },
  saveFailure: {
    title: "Gagal menyimpan",
    message:
      "Perubahan Anda belum tersimpan. Memori mungkin penuh: kosongkan ruang, lalu coba lagi.",
  },
  renderError: {
    title: "Terjadi kesalahan",
    message: "Layar ini tidak bisa ditampilkan. Entri yang tersimpan tetap aman di ponsel ini.",
  },
  newerFormat: {
    title: "Perbarui Berapa untuk melanjutkan",
    message:
      "Jurnal Anda disimpan oleh aplikasi versi lebih baru. Isinya utuh dan akan terbuka setelah Anda memperbarui.",
  },
  corruptData: {
    title: "Sebagian data tak terbaca",
    message:
      "Data lain sudah dimuat, tetapi beberapa entri atau pengaturan mungkin tidak muncul. Bagian yang tak terbaca disimpan di Pengaturan, pada Ekspor dan cadangan.",
  },
  unknownRoute: {
    title: "Halaman ini tidak ada",
    message: "Tautannya mungkin sudah lama atau tidak lengkap.",
    openScan: "Buka Pindai",
  },
};
