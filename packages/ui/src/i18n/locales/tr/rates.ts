import type { Translation } from "../../translation";
import type { rates as english } from "../en/rates";

export const rates: Translation<typeof english> = {
  title: "Döviz kurları",
  subtitle: "Telefonda saklanır, çevrimdışı da çalışır",
  date: "{{date}} tarihli",
  market: {
    title: "Piyasa kuru",
    fresh: "Güncel",
    sameCurrency: "Fiyatlar ana para biriminizde",
    missingPair: "{{sourceCurrency}} ile {{homeCurrency}} arasında kur yok",
  },
  refresh: "Kurları yenile",
  outcomes: {
    updated: {
      title: "Kurlar güncellendi",
      message: "Eski kayıtlar eklendikleri kurla kalır.",
    },
    alreadyNewest: {
      title: "En yeni kurlar sizde",
      message: "Daha yenisi yayımlanmadı.",
    },
    bundledOnly: {
      title: "Yeni kurlar uygulama güncellemeleriyle gelir",
      message: "O zamana kadar aşağıdan kendi kurunuzu ekleyebilirsiniz.",
    },
    offline: {
      title: "Çevrimdışısınız",
      message: "Bağlanıp tekrar deneyin.",
    },
    failed: {
      title: "Kurlar yenilenemedi",
      message: "Hiçbir şey değişmedi. Daha sonra tekrar deneyin.",
    },
  },
  realCost: {
    title: "Gerçekte ödediğiniz",
    footnote:
      "İkisi de yalnızca yeni kayıtlara uygulanır. Kart komisyonu yalnızca piyasa kuruna eklenir.",
  },
  custom: {
    title: "Kendi kurunuz",
    add: "Kendi kurunuzu ekleyin",
    addSubtitle: "ATM’den veya döviz bürosundan alınan nakit için",
    paid: "Verdiğim",
    received: "Aldığım",
    paidCurrency: "Verdiğiniz para birimi",
    receivedCurrency: "Aldığınız para birimi",
    next: "İleri",
    saveAnyway: "Yine de kaydet",
    yourRate: "Sizin kurunuz",
    better: "Piyasadan {{percent}} daha iyi",
    worse: "Piyasadan {{percent}} daha kötü",
    equal: "Piyasayla aynı",
    implausible: "Piyasadan çok farklı. Tutarları kontrol edin.",
    noMarketRate: "Karşılaştırılacak piyasa kuru yok",
    hint: "Komisyonu verdiğiniz tutara dahil edin.",
    replaces: "Mevcut {{currencyCode}} kurunuzun yerine geçer",
    errors: {
      sameCurrency: "İki farklı para birimi seçin.",
      homeCurrency: "Aldığınız yabancı para birimini seçin.",
    },
    unused: "Ana para biriminiz {{currencyCode}} iken kullanılmaz",
    removed: "{{currencyCode}} yeniden piyasa kurunda",
  },
  cardFee: {
    title: "Kart komisyonu",
    subtitle: "Bankanızın yurt dışında eklediği",
    off: "Kapalı",
    range: "En fazla {{percent}}",
    removed: "Kart komisyonu kaldırıldı",
  },
};
