import type { Translation } from "../../translation";
import type { journal as english } from "../en/journal";

export const journal: Translation<typeof english> = {
  subtitle: "Eklediğiniz her şey",
  views: {
    label: "Gruplama",
    days: "Günler",
    sessions: "Oturumlar",
  },
  empty: {
    title: "Henüz kayıt yok",
    message: "Eklediğiniz her fiyat burada gün gün saklanır.",
  },
  locked: {
    dayTitle_one: "{{count}} kayıt bu telefonda saklı",
    dayTitle_other: "{{count}} kayıt bu telefonda saklı",
    subtitle: "Pro, bir haftadan eski günleri açar",
    unlock: "Kilidi aç",
  },
  search: {
    open: "Günlük’te ara",
    close: "Aramayı kapat",
    placeholder: "Not, oturum, kategori, tutar",
    matchCount_one: "{{count}} sonuç",
    matchCount_other: "{{count}} sonuç",
    searching: "Aranıyor…",
    noMatchTitle: "Eşleşen kayıt yok",
    noMatchMessage: "Nottan bir sözcük, oturum adı, kategori ya da tutar deneyin.",
    lockedTitle: "Eski günlerde arama yapılmaz",
  },
  sessions: {
    emptyTitle: "Henüz kapanmış oturum yok",
    emptyMessage: "Toplam’da yeni oturum başlatınca önceki burada saklanır.",
    openTotal: "Toplam’a git",
  },
  session: {
    title: "Oturum",
    unnamed: "Adsız oturum",
    total: "Oturum toplamı",
    rename: "Oturumu adlandır",
    nameLabel: "Oturum adı",
    namePlaceholder: "Semt pazarı",
    delete: "Oturumu sil",
    deleteTitle: "Bu oturum silinsin mi?",
    deleteMessage_one: "İçindeki {{count}} kayıt Günlük’ten silinir.",
    deleteMessage_other: "İçindeki {{count}} kayıt Günlük’ten silinir.",
    deleted: "Oturum silindi",
    lockedTitle: "Bu oturum bir haftadan eski",
    lockedMessage: "Kayıtları bu telefonda saklı. Pro ile açabilirsiniz.",
    missingTitle: "Bu oturumda kayıt yok",
    missingMessage: "Kayıtları silinmiş olabilir.",
    openJournal: "Günlük’e dön",
  },
};
