import type { Translation } from "../../translation";
import type { paywall as english } from "../en/paywall";

export const paywall: Translation<typeof english> = {
  title: "Berapa Pro",
  reasons: {
    general: "Semua pindaian, semua hari, semua total",
    quota: "5 pindaian gratis hari ini sudah habis",
    history: "Buka riwayat lebih dari seminggu",
    summaries: "Lihat ke mana saja uang Anda",
    limits: "Atur batas mingguan dan bulanan",
  },
  benefits: {
    scans: {
      title: "Pindai tanpa batas",
      subtitle: "Seluruh keranjang, seluruh menu",
    },
    limits: {
      title: "Batas mingguan dan bulanan",
      subtitle: "Jaga anggaran perjalanan",
    },
    summaries: {
      title: "Ringkasan",
      subtitle: "Pengeluaran per hari dan kategori",
    },
    history: {
      title: "Riwayat lengkap",
      subtitle: "Semua hari yang Anda catat",
    },
  },
  plans: {
    label: "Paket",
    loading: "Mengambil harga dari toko",
    savings: "Hemat {{percent}}",
    yearly: {
      name: "Tahunan",
      description: "{{pricePerMonth}} per bulan",
      period: "per tahun",
      subscribe: "Langganan {{price}} per tahun",
    },
    monthly: {
      name: "Bulanan",
      description: "Untuk satu perjalanan",
      period: "per bulan",
      subscribe: "Langganan {{price}} per bulan",
    },
  },
  renewal: "Diperpanjang otomatis sampai Anda batalkan di akun toko.",
  freePlan: "Tanpa Pro pun bisa: 5 pindaian gratis tiap tengah malam.",
  continueFree: "Lanjut tanpa Pro",
  restore: "Pulihkan pembelian",
  notices: {
    cancelled: {
      title: "Pembelian dibatalkan",
      message: "Anda tidak dikenai biaya.",
    },
    failed: {
      title: "Toko melaporkan masalah",
      message: "Periksa akun toko Anda, lalu coba lagi.",
    },
    timeout: {
      title: "Toko tidak merespons",
      message: "Coba lagi. Jika sudah ditagih, pulihkan pembelian untuk membuka Pro.",
    },
    offline: {
      title: "Anda sedang offline",
      message: "Sambungkan internet, lalu coba lagi.",
    },
    unavailable: {
      title: "Toko tidak tersedia",
      message: "Pro belum bisa dibeli atau dipulihkan di sini. Mengetik harga selalu gratis.",
    },
    awaitingApproval: {
      title: "Menunggu pembayaran",
      message: "Pro terbuka setelah toko menyetujuinya.",
    },
    nothingToRestore: {
      title: "Langganan tidak ditemukan",
      message: "Pastikan ponsel ini memakai akun toko yang membeli Pro.",
    },
    restored: {
      title: "Pro sudah dipulihkan",
      message: "Semua fitur terbuka di ponsel ini.",
    },
  },
  success: {
    title: "Anda kini punya Berapa Pro",
    message: "Terima kasih. Semua ini sudah terbuka.",
  },
};
