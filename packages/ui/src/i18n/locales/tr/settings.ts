import type { Translation } from "../../translation";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {
  subtitle: "Her şey bu telefonda kalır",
  showUsd: {
    title: "ABD dolarını göster",
    subtitle: "Ana para biriminizin yanında",
    subtitleForUsdHome: "Ana para biriminiz USD değilken",
  },
  limitSummary: {
    none: "Belirlenmedi",
    day: "Günde {{amount}}",
    week: "Haftada {{amount}}",
    month: "Ayda {{amount}}",
  },
  subscription: {
    free: "Ücretsiz plan · günde 5 tarama",
    active: "Etkin",
    paidUntil: "{{date}} tarihine kadar",
    renewalUnconfirmed: "yenilemeyi doğrulamak için bağlanın",
    restoreSubtitle: "Daha önce abone olduysanız",
    manage: "Aboneliği yönet",
    manageSubtitle: "Mağazadan değiştirin veya iptal edin",
  },
  backupSubtitle: "Tablo veya yedek dosyası",
  diagnostics: {
    title: "Tanılama",
    subtitle: "Fiyat içermeyen hata günlüğü",
    share: "Hata günlüğünü paylaş",
    noErrors: "Kayıtlı hata yok",
    errorCount_one: "{{count, number}} hata kaydedildi",
    errorCount_other: "{{count, number}} hata kaydedildi",
  },
  version: "Berapa {{version}}",
  homeCurrency: {
    title: "{{currencyCode}} olarak değişsin mi?",
    message:
      "Tüm kayıtlar güncel kurla {{currencyCode}} olarak yeniden hesaplanır. Taradığınız fiyatlar değişmez.",
    noRateTitle: "{{previousCurrency}} ile {{currencyCode}} arasında kur yok",
    noRateMessage: "Limitler çevrilemez. Kuru olmayan kayıtlar, kur gelene kadar çevrilmez.",
    previousLimit: "Şu an {{amount}}",
    limitRemoved: "Kaldırılacak",
    confirm: "Değiştir",
    progress: "Kayıtlar yeniden hesaplanıyor",
    changed: "Ana para biriminiz artık {{currencyCode}}",
  },
  display: {
    title: "Dil ve görünüm",
    subtitle: "Sayı biçimleri telefonunuzun bölgesine uyar",
    language: "Dil",
    systemLanguage: "Telefonla aynı",
    appearance: "Görünüm",
    appearances: {
      system: "Sistem",
      light: "Açık",
      dark: "Koyu",
    },
  },
};
