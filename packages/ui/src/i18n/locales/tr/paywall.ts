import type { Translation } from "../../translation";
import type { paywall as english } from "../en/paywall";

export const paywall: Translation<typeof english> = {
  title: "Berapa Pro",
  reasons: {
    general: "Her tarama, her gün, her toplam",
    quota: "Bugünkü 5 ücretsiz taramayı kullandınız",
    history: "Bir haftadan eski günleri açın",
    summaries: "Paranızın nereye gittiğini görün",
    limits: "Hafta ve ay için limit belirleyin",
  },
  benefits: {
    scans: {
      title: "Sınırsız tarama",
      subtitle: "Bütün sepet, bütün menü",
    },
    limits: {
      title: "Haftalık ve aylık limitler",
      subtitle: "Geziniz bütçeyi aşmasın",
    },
    summaries: {
      title: "Özetler",
      subtitle: "Güne ve kategoriye göre harcama",
    },
    history: {
      title: "Tüm geçmiş",
      subtitle: "Kaydettiğiniz her gün",
    },
  },
  plans: {
    label: "Planlar",
    loading: "Fiyatlar mağazadan alınıyor",
    savings: "{{percent}} tasarruf",
    yearly: {
      name: "Yıllık",
      description: "Ayda {{pricePerMonth}}",
      period: "yılda",
      subscribe: "Yılda {{price}} ile abone ol",
    },
    monthly: {
      name: "Aylık",
      description: "Tek bir gezi için",
      period: "ayda",
      subscribe: "Ayda {{price}} ile abone ol",
    },
  },
  renewal: "Mağaza hesabınızdan iptal edene kadar otomatik yenilenir.",
  freePlan: "Pro olmadan da çalışır: her gece yarısı 5 ücretsiz tarama.",
  continueFree: "Pro olmadan devam et",
  restore: "Satın alımları geri yükle",
  notices: {
    cancelled: {
      title: "Satın alma iptal edildi",
      message: "Sizden ücret alınmadı.",
    },
    failed: {
      title: "Mağaza bir sorun bildirdi",
      message: "Mağaza hesabınızı kontrol edip tekrar deneyin.",
    },
    timeout: {
      title: "Mağaza zamanında yanıt vermedi",
      message: "Tekrar deneyin. Ücret alındıysa satın alımları geri yükleyin.",
    },
    offline: {
      title: "Çevrimdışısınız",
      message: "İnternete bağlanıp tekrar deneyin.",
    },
    unavailable: {
      title: "Mağaza kullanılamıyor",
      message:
        "Pro şu anda buradan alınamıyor veya geri yüklenemiyor. Fiyat yazmak her zaman ücretsiz.",
    },
    awaitingApproval: {
      title: "Ödeme bekleniyor",
      message: "Mağaza onaylayınca Pro açılır.",
    },
    nothingToRestore: {
      title: "Abonelik bulunamadı",
      message: "Bu telefonda Pro’yu satın alan mağaza hesabının açık olduğundan emin olun.",
    },
    restored: {
      title: "Pro geri yüklendi",
      message: "Bu telefonda her şeyin kilidi açıldı.",
    },
  },
  success: {
    title: "Berapa Pro artık sizin",
    message: "Teşekkürler. Hepsinin kilidi açıldı.",
  },
};
