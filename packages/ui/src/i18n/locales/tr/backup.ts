import type { Translation } from "../../translation";
import type { backup as english } from "../en/backup";

export const backup: Translation<typeof english> = {
  title: "Dışa aktarma ve yedek",
  subtitle: "Kayıtlarınızın tek kopyası bu telefonda",
  backupSection: "Yedek",
  create: {
    title: "Yedek oluştur",
    subtitle: "Tüm kayıtlar, listeler ve ayarlar tek dosyada",
  },
  restore: {
    title: "Yedekten geri yükle",
    subtitle: "Eksikleri ekler, hiçbir şeyi silmez",
  },
  backupFootnote:
    "Dosyayı bu telefonun dışında, örneğin bulutta saklayın. Dosyaya sahip olan herkes onu okuyabilir.",
  spreadsheetSection: "Tablo",
  csv: {
    title: "CSV olarak dışa aktar",
    freeSubtitle: "Ücretsiz planda son 7 gün",
    proSubtitle: "Kaydettiğiniz her gün",
    fullHistory: "Tüm geçmişi dışa aktar",
  },
  corruptSection: "Okunamayan veriler",
  corrupt: {
    title: "Okunamayan verileri paylaş",
    subtitle_one: "{{count, number}} parça silinmeden ayrıldı",
    subtitle_other: "{{count, number}} parça silinmeden ayrıldı",
  },
  progress: {
    exporting: "Dosya hazırlanıyor",
    validating: "Dosya kontrol ediliyor",
    restoring: "Kayıtlar geri yükleniyor",
  },
  preview: {
    title: "Bu yedek geri yüklensin mi?",
    subtitle: "{{date}} tarihinde oluşturuldu",
    newEntries: "Eklenecek kayıtlar",
    newSessions: "Eklenecek listeler",
    existingEntries: "Zaten var olan kayıtlar",
    settings: "Ayarlar",
    backupSettings: "Yedekten alınır",
    currentSettings: "Değişmez",
    note: "Bu telefondaki hiçbir kayıt değişmez veya silinmez.",
    recalculation: "Yeni kayıtlar güncel kurla {{currencyCode}} olarak hesaplanır.",
    confirm: "Geri yükle",
  },
  exported: {
    title_one: "{{count, number}} kayıtlık dosya hazırlandı",
    title_other: "{{count, number}} kayıtlık dosya hazırlandı",
    message: "Yalnızca kaydettiyseniz veya gönderdiyseniz bir kopyanız var.",
  },
  restored: {
    title_one: "{{count, number}} kayıt geri yüklendi",
    title_other: "{{count, number}} kayıt geri yüklendi",
    message: "Defter’de bulabilirsiniz.",
  },
  outcomes: {
    settingsRestored: {
      title: "Ayarlar geri yüklendi",
      message: "Yedekte kayıt yok.",
    },
    sessionsRestored: {
      title: "Listeler geri yüklendi",
      message: "Kayıtları zaten bu telefondaydı.",
    },
    nothingToExport: {
      title: "Dışa aktarılacak kayıt yok",
      message: "Planınızın kapsadığı günlerde kayıt yok.",
    },
    nothingToRestore: {
      title: "Eklenecek bir şey yok",
      message: "Bu yedekteki tüm kayıtlar zaten bu telefonda.",
    },
    restoreIncomplete: {
      title: "Geri yükleme tamamlanmadı",
      message: "Yer açın, sonra kalanı eklemek için aynı dosyayı geri yükleyin.",
    },
    shareFailed: {
      title: "Dosya paylaşılamadı",
      message: "Telefon dolu olabilir. Yer açıp tekrar deneyin.",
    },
  },
  refusals: {
    title: "Hiçbir şey geri yüklenmedi",
    tooLarge: "Bu dosya, yedek sınırı olan 50 MB’tan büyük. Başka bir dosya seçin.",
    unreadable: "Dosya açılamadı. Bu telefona indirip tekrar deneyin.",
    empty: "Bu dosya boş. Yeniden indirin veya kopyalayın.",
    notBackup: "Bu bir Berapa yedeği değil. Adı berapa-backup ile başlayan dosyayı seçin.",
    truncated: "Bu yedek eksik veya bozuk. Yeniden indirin veya kopyalayın.",
    newerVersion:
      "Bu yedek Berapa’nın daha yeni bir sürümünden. Uygulamayı güncelleyip tekrar deneyin.",
    invalidField: "Bu yedekte {{fieldPath}} alanı geçersiz. Düzenlenmemiş bir kopya kullanın.",
  },
};
