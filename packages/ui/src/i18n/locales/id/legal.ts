import type { Translation } from "../../translation";
import type { legal as english } from "../en/legal";

export const legal: Translation<typeof english> = {
  terms: {
    title: "Ketentuan",
    subtitle: "Yang bisa Anda harapkan dari Berapa",
    estimates: {
      title: "Nominal hanya perkiraan",
      text: "Kamera bisa salah membaca harga, dan bank atau tempat penukaran memakai kurs sendiri. Periksa harga sebelum membayar. Berapa disediakan apa adanya dan bukan nasihat keuangan.",
    },
    freePlan: {
      title: "Paket gratis",
      text: "Lima pindaian sehari, harga yang diketik, batas harian, jurnal tujuh hari terakhir, dan cadangan gratis tanpa batas waktu.",
    },
    subscription: {
      title: "Berapa Pro",
      text: "Pro adalah langganan bulanan atau tahunan yang ditagih ke akun toko Anda dengan harga yang tertera sebelum membeli. Langganan diperpanjang otomatis kecuali dibatalkan paling lambat 24 jam sebelum periode berakhir.",
    },
    cancelling: {
      title: "Pembatalan dan pengembalian dana",
      text: "Batalkan di akun toko, atau lewat Kelola langganan di Pengaturan. Pro berlaku sampai periode berbayar berakhir; setelah itu entri tetap tersimpan dan hari lama terkunci lagi. Pengembalian dana ditangani toko.",
    },
    journal: {
      title: "Jurnal Anda milik Anda",
      text: "Jurnal hanya ada di ponsel ini, jadi tidak bisa dipulihkan jika ponsel hilang atau aplikasi dihapus. Buat cadangan di Pengaturan secara berkala.",
    },
  },
  privacy: {
    title: "Privasi",
    subtitle: "Tanpa akun, iklan, atau pelacakan",
    camera: {
      title: "Foto",
      text: "Harga dibaca di ponsel ini. Setiap foto dibuang setelah dibaca dan tidak pernah dikirim ke mana pun.",
    },
    journal: {
      title: "Entri dan pengaturan",
      text: "Semuanya disimpan di ponsel ini dan hanya keluar lewat file yang Anda bagikan sendiri. File itu tidak dienkripsi. Menghapus aplikasi akan menghapus semuanya.",
    },
    rates: {
      title: "Kurs",
      text: "Berapa dapat mengunduh daftar kurs. Seperti unduhan lain, server melihat alamat IP Anda, tetapi tidak melihat harga atau mata uang Anda.",
    },
    purchases: {
      title: "Pembelian",
      text: "Pembayaran ditangani toko. Berapa hanya tahu apakah Anda punya Pro, paketnya, dan masa berlakunya.",
    },
    diagnostics: {
      title: "Diagnostik",
      text: "Log kesalahan singkat disimpan di ponsel ini, tanpa nominal, catatan, atau teks pindaian. Log hanya dikirim jika Anda membagikannya. Mematikan Diagnostik akan menghapusnya.",
    },
  },
  notices: {
    title: "Lisensi sumber terbuka",
    subtitle: "Karya yang dipakai untuk membuat Berapa",
    assets: "Model, font, dan data",
    packages: "Perangkat lunak",
  },
};
