import type { Translation } from "../../translation";
import type { backup as english } from "../en/backup";

export const backup: Translation<typeof english> = {
  title: "Ekspor dan cadangan",
  subtitle: "Jurnal Anda hanya ada di ponsel ini",
  backupSection: "Cadangan",
  create: {
    title: "Buat cadangan",
    subtitle: "Semua entri, sesi, dan pengaturan dalam satu file",
  },
  restore: {
    title: "Pulihkan dari cadangan",
    subtitle: "Menambah yang belum ada, tanpa menghapus",
  },
  backupFootnote:
    "Simpan file di luar ponsel ini, misalnya di drive cloud. Siapa pun yang memilikinya bisa membacanya.",
  spreadsheetSection: "Spreadsheet",
  csv: {
    title: "Ekspor sebagai CSV",
    freeSubtitle: "7 hari terakhir, pada paket gratis",
    proSubtitle: "Semua hari yang Anda catat",
    fullHistory: "Ekspor seluruh riwayat",
  },
  corruptSection: "Data tak terbaca",
  corrupt: {
    title: "Bagikan data tak terbaca",
    subtitle_other: "{{count, number}} bagian disisihkan, tidak dihapus",
  },
  progress: {
    exporting: "Menyiapkan file",
    validating: "Memeriksa file",
    restoring: "Memulihkan entri",
  },
  preview: {
    title: "Pulihkan cadangan ini?",
    subtitle: "Dibuat pada {{date}}",
    newEntries: "Entri baru",
    newSessions: "Sesi baru",
    existingEntries: "Entri yang sudah ada",
    settings: "Pengaturan",
    backupSettings: "Dari cadangan",
    currentSettings: "Tidak berubah",
    note: "Tidak ada entri di ponsel ini yang diubah atau dihapus.",
    recalculation: "Entri baru dihitung ulang ke {{currencyCode}} dengan kurs saat ini.",
    confirm: "Pulihkan",
  },
  exported: {
    title_other: "File berisi {{count, number}} entri disiapkan",
    message: "Anda punya salinannya hanya jika sudah menyimpan atau mengirimnya.",
  },
  restored: {
    title_other: "{{count, number}} entri dipulihkan",
    message: "Anda bisa melihatnya di Jurnal.",
  },
  outcomes: {
    settingsRestored: {
      title: "Pengaturan dipulihkan",
      message: "Cadangan ini tidak berisi entri.",
    },
    sessionsRestored: {
      title: "Sesi dipulihkan",
      message: "Entrinya sudah ada di ponsel ini.",
    },
    nothingToExport: {
      title: "Tidak ada entri untuk diekspor",
      message: "Tidak ada entri pada hari yang dicakup paket Anda.",
    },
    nothingToRestore: {
      title: "Tidak ada yang perlu ditambahkan",
      message: "Semua entri di cadangan ini sudah ada di ponsel ini.",
    },
    restoreIncomplete: {
      title: "Pemulihan belum selesai",
      message: "Kosongkan ruang, lalu pulihkan file yang sama untuk menambah sisanya.",
    },
    shareFailed: {
      title: "File gagal dibagikan",
      message: "Memori mungkin penuh. Kosongkan ruang, lalu coba lagi.",
    },
  },
  refusals: {
    title: "Tidak ada yang dipulihkan",
    tooLarge: "File ini lebih dari 50 MB, melebihi ukuran cadangan. Pilih file lain.",
    unreadable: "File tidak bisa dibuka. Unduh ke ponsel ini, lalu coba lagi.",
    empty: "File ini kosong. Unduh atau salin lagi.",
    notBackup: "Ini bukan cadangan Berapa. Pilih file yang namanya diawali berapa-backup.",
    truncated: "Cadangan ini terpotong atau rusak. Unduh atau salin lagi.",
    newerVersion: "Cadangan ini dari Berapa versi lebih baru. Perbarui aplikasi, lalu coba lagi.",
    invalidField:
      "Cadangan ini berisi nilai tidak valid di {{fieldPath}}. Gunakan salinan yang belum diubah.",
  },
};
