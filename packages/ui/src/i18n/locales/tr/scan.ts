import type { Translation } from "../../translation";
import type { scan as english } from "../en/scan";

export const scan: Translation<typeof english> = {
  shutter: "Fiyatı tara",
  typePrice: "Fiyat yaz",
  typePriceInstead: "Fiyatı elle yaz",
  torch: "Fener",
  zoomIn: "Yakınlaştır",
  resetZoom: "Yakınlaştırmayı sıfırla",
  changeCurrency: "{{sourceCurrency}} – {{homeCurrency}}, para birimini değiştir",
  hint: "Çerçeveye tek fiyat sığdırın",
  starting: "Kamera açılıyor…",
  reading: "Fiyat okunuyor…",
  rejected: "Fiyat net okunamadı — yaklaşıp deneyin",
  rejectionHints: {
    multiplePrices: "Çerçevede birden çok fiyat var.",
    cutOff: "Fiyatın bir kısmı çerçeve dışında.",
    blurred: "Görüntü bulanık. Sabit tutun.",
  },
  added: "{{amount}} eklendi",
  quota: {
    ratio: "{{remainingCount}}/{{dailyCount}}",
    remaining: "{{ratio}} tarama kaldı",
    unlimited: "Sınırsız tarama",
    used: "Ücretsiz taramalar gece yarısı yenilenir",
    upgrade: "Pro’ya geç",
  },
  today: {
    total: "Bugün {{amount}}",
    dailyLimit: "Günlük limit",
    remaining: "{{limitAmount}} limitten {{amount}} kaldı",
    exceeded: "Limit {{amount}} aşıldı",
    unconverted_one: "{{count, number}} kayıt çevrilmedi",
    unconverted_other: "{{count, number}} kayıt çevrilmedi",
  },
  problems: {
    permissionUndetermined: {
      title: "Fiyatları kameranızla tarayın",
      message: "Fiyatlar bu telefonda okunur. Fotoğraflar saklanmaz, gönderilmez.",
      action: "Kameraya izin ver",
    },
    permissionDenied: {
      title: "Kamera erişimi kapalı",
      message: "Fiyat taramak için açın. Fotoğraflar bu telefondan çıkmaz.",
      action: "Ayarları aç",
    },
    cameraUnavailable: {
      title: "Kamera açılmadı",
      message: "Kamerayı kullanan diğer uygulamaları kapatıp tekrar deneyin.",
    },
    recognizerUnavailable: {
      title: "Fiyat okuyucu başlamadı",
      message: "Tekrar deneyin. Sürerse Berapa’yı yeniden başlatın.",
    },
  },
};
