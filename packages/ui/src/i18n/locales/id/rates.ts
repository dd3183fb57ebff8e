import type { Translation } from "../../translation";
import type { rates as english } from "../en/rates";

export const rates: Translation<typeof english> = {
  title: "Kurs",
  subtitle: "Tersimpan di ponsel, bisa dipakai offline",
  date: "Per {{date}}",
  market: {
    title: "Kurs pasar",
    fresh: "Terkini",
    sameCurrency: "Harga dalam mata uang utama Anda",
    missingPair: "Tidak ada kurs {{sourceCurrency}} ke {{homeCurrency}}",
  },
  refresh: "Perbarui kurs",
  outcomes: {
    updated: {
      title: "Kurs diperbarui",
      message: "Entri tersimpan tetap memakai kurs saat ditambahkan.",
    },
    alreadyNewest: {
      title: "Kurs Anda sudah yang terbaru",
      message: "Belum ada kurs yang lebih baru.",
    },
    bundledOnly: {
      title: "Kurs baru hadir lewat pembaruan aplikasi",
      message: "Sementara itu, tambahkan kurs Anda sendiri di bawah.",
    },
    offline: {
      title: "Anda sedang offline",
      message: "Sambungkan internet, lalu coba lagi.",
    },
    failed: {
      title: "Kurs gagal diperbarui",
      message: "Tidak ada yang berubah. Coba lagi nanti.",
    },
  },
  realCost: {
    title: "Yang sebenarnya Anda bayar",
    footnote:
      "Keduanya hanya berlaku untuk entri baru. Biaya kartu hanya ditambahkan pada kurs pasar.",
  },
  custom: {
    title: "Kurs Anda sendiri",
    add: "Tambah kurs sendiri",
    addSubtitle: "Untuk uang tunai dari ATM atau penukaran",
    paid: "Saya bayar",
    received: "dan dapat",
    paidCurrency: "Mata uang yang dibayar",
    receivedCurrency: "Mata uang yang didapat",
    next: "Lanjut",
    saveAnyway: "Tetap simpan",
    yourRate: "Kurs Anda",
    better: "{{percent}} lebih baik dari pasar",
    worse: "{{percent}} lebih buruk dari pasar",
    equal: "Sama dengan pasar",
    implausible: "Jauh dari kurs pasar. Periksa nominalnya.",
    noMarketRate: "Tidak ada kurs pasar pembanding",
    hint: "Sertakan juga biaya yang Anda bayar.",
    replaces: "Menggantikan kurs {{currencyCode}} Anda",
    errors: {
      sameCurrency: "Pilih dua mata uang yang berbeda.",
      homeCurrency: "Pilih mata uang asing yang Anda dapat.",
    },
    unused: "Tidak dipakai selama {{currencyCode}} jadi mata uang utama",
    removed: "{{currencyCode}} kembali ke kurs pasar",
  },
  cardFee: {
    title: "Biaya kartu",
    subtitle: "Tambahan dari bank di luar negeri",
    off: "Nonaktif",
    range: "Hingga {{percent}}",
    removed: "Biaya kartu dihapus",
  },
};
