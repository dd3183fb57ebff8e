import type { Translation } from "../../translation";
import type { journal as english } from "../en/journal";

export const journal: Translation<typeof english> = {
  subtitle: "Semua yang Anda tambahkan",
  views: {
    label: "Kelompokkan menurut",
    days: "Hari",
    sessions: "Sesi",
  },
  empty: {
    title: "Belum ada entri",
    message: "Setiap harga yang Anda tambahkan tersimpan di sini per hari.",
  },
  locked: {
    dayTitle_other: "{{count, number}} entri tersimpan di ponsel ini",
    subtitle: "Pro membuka riwayat lebih dari seminggu",
    unlock: "Buka",
  },
  search: {
    open: "Cari di Jurnal",
    close: "Tutup pencarian",
    placeholder: "Catatan, sesi, kategori, nominal",
    matchCount_other: "{{count, number}} hasil",
    searching: "Mencari…",
    noMatchTitle: "Tidak ada entri yang cocok",
    noMatchMessage: "Coba kata dari catatan, nama sesi, kategori, atau nominal.",
    lockedTitle: "Riwayat lama tidak ikut dicari",
  },
  sessions: {
    emptyTitle: "Belum ada sesi yang ditutup",
    emptyMessage: "Mulai sesi baru di Total, dan sesi sebelumnya tersimpan di sini.",
    openTotal: "Buka Total",
  },
  session: {
    title: "Sesi",
    unnamed: "Sesi tanpa nama",
    total: "Total sesi",
    rename: "Ganti nama sesi",
    nameLabel: "Nama sesi",
    namePlaceholder: "Pasar malam",
    delete: "Hapus sesi",
    deleteTitle: "Hapus sesi ini?",
    deleteMessage_other: "{{count, number}} entri di dalamnya akan dihapus dari Jurnal.",
    deleted: "Sesi dihapus",
    lockedTitle: "Sesi ini lebih dari seminggu lalu",
    lockedMessage: "Entrinya tersimpan di ponsel ini. Buka dengan Pro.",
    missingTitle: "Sesi ini kosong",
    missingMessage: "Entrinya mungkin sudah dihapus.",
    openJournal: "Kembali ke Jurnal",
  },
};
