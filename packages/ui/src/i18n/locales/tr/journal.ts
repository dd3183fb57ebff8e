import type { Translation } from "../../translation";
import type { journal as english } from "../en/journal";

export const journal: Translation<typeof english> = {
  subtitle: "Eklediğiniz her şey",
  views: {
    label: "Gruplama",
    days: "Günler",
    sessions: "Listeler",
  },
  empty: {
    title: "Henüz kayıt yok",
    message: "Eklediğiniz her fiyat burada gün gün saklanır.",
  },
  locked: {
    dayTitle_one: "{{count, number}} kayıt bu telefonda saklı",
    dayTitle_other: "{{count, number}} kayıt bu telefonda saklı",
    subtitle: "Pro, bir haftadan eski günleri açar",
    unlock: "Kilidi aç",
  },
  search: {
    open: "Defter’de ara",
    close: "Aramayı kapat",
    placeholder: "Not, liste, kategori, tutar",
    matchCount_one: "{{count, number}} sonuç",
    matchCount_other: "{{count, number}} sonuç",
    searching: "Aranıyor…",
    noMatchTitle: "Eşleşen kayıt yok",
    noMatchMessage: "Nottan bir sözcük, liste adı, kategori ya da tutar deneyin.",
    lockedTitle: "Eski günler aranmaz",
  },
  sessions: {
    emptyTitle: "Henüz kapanmış liste yok",
    emptyMessage: "Toplam’da yeni liste başlatınca önceki burada saklanır.",
    openTotal: "Toplam’a git",
  },
  session: {
    title: "Liste",
    unnamed: "Adsız liste",
    total: "Liste toplamı",
    rename: "Listeyi adlandır",
    nameLabel: "Liste adı",
    namePlaceholder: "Semt pazarı",
    delete: "Listeyi sil",
    deleteTitle: "Bu liste silinsin mi?",
    deleteMessage_one: "İçindeki {{count, number}} kayıt Defter’den silinir.",
    deleteMessage_other: "İçindeki {{count, number}} kayıt Defter’den silinir.",
    deleted: "Liste silindi",
    lockedTitle: "Bu liste bir haftadan eski",
    lockedMessage: "Kayıtları bu telefonda saklı. Pro ile açabilirsiniz.",
    missingTitle: "Bu listede kayıt yok",
    missingMessage: "Kayıtları silinmiş olabilir.",
    openJournal: "Defter’e dön",
  },
};
