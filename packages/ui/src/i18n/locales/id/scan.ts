import type { Translation } from "../../translation";
import type { scan as english } from "../en/scan";

export const scan: Translation<typeof english> = {
  shutter: "Pindai harga",
  typePrice: "Ketik harga",
  typePriceInstead: "Ketik harga saja",
  torch: "Senter",
  zoomIn: "Perbesar",
  resetZoom: "Atur ulang zoom",
  changeCurrency: "{{sourceCurrency}} ke {{homeCurrency}}, ubah mata uang",
  hint: "Paskan satu harga di bingkai",
  starting: "Menyalakan kamera…",
  reading: "Membaca harga…",
  rejected: "Harga tidak terbaca jelas — coba lebih dekat",
  rejectionHints: {
    multiplePrices: "Ada beberapa harga di bingkai.",
    cutOff: "Sebagian harga di luar bingkai.",
    blurred: "Foto buram. Jangan bergerak.",
  },
  added: "{{amount}} ditambahkan",
  quota: {
    ratio: "{{remainingCount}}/{{dailyCount}}",
    remaining: "Sisa {{ratio}} pindaian",
    unlimited: "Pindai tanpa batas",
    used: "Pindaian gratis kembali tengah malam",
    upgrade: "Beli Pro",
  },
  today: {
    total: "Hari ini {{amount}}",
    dailyLimit: "Batas harian",
    remaining: "Sisa {{amount}} dari {{limitAmount}}",
    exceeded: "{{amount}} di atas batas",
    unconverted_other: "{{count, number}} entri belum dikonversi",
  },
  problems: {
    permissionUndetermined: {
      title: "Pindai harga dengan kamera",
      message: "Harga dibaca di ponsel ini. Foto tidak pernah disimpan atau dikirim.",
      action: "Izinkan kamera",
    },
    permissionDenied: {
      title: "Akses kamera nonaktif",
      message: "Aktifkan untuk memindai harga. Foto tidak pernah keluar dari ponsel ini.",
      action: "Buka pengaturan",
    },
    cameraUnavailable: {
      title: "Kamera tidak menyala",
      message: "Tutup aplikasi lain yang memakainya, lalu coba lagi.",
    },
    recognizerUnavailable: {
      title: "Pembaca harga gagal dimuat",
      message: "Coba lagi. Jika terus terjadi, mulai ulang Berapa.",
    },
  },
};
