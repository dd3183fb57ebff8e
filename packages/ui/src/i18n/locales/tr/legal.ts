import type { Translation } from "../../translation";
import type { legal as english } from "../en/legal";

export const legal: Translation<typeof english> = {
  terms: {
    title: "Koşullar",
    subtitle: "Berapa’dan neler bekleyebilirsiniz",
    estimates: {
      title: "Tutarlar tahminidir",
      text: "Kamera fiyatı yanlış okuyabilir; bankanız veya döviz büronuz kendi kurunu uygular. Ödemeden önce fiyatı kontrol edin. Berapa olduğu gibi sunulur ve finansal tavsiye vermez.",
    },
    freePlan: {
      title: "Ücretsiz plan",
      text: "Günde beş tarama, yazılan fiyatlar, günlük limit, son yedi günün kayıtları ve yedekler süresiz ücretsizdir.",
    },
    subscription: {
      title: "Berapa Pro",
      text: "Pro aylık veya yıllık bir aboneliktir; satın almadan önce gösterilen fiyat mağaza hesabınızdan tahsil edilir. Dönem bitmeden en az 24 saat önce iptal etmezseniz otomatik yenilenir.",
    },
    cancelling: {
      title: "İptal ve iade",
      text: "Mağaza hesabınızdan veya Ayarlar’daki Aboneliği yönet ile iptal edin. Pro, ödenen dönemin sonuna kadar sürer; sonra kayıtlarınız saklanır ve eski günler yeniden kilitlenir. İadeleri mağaza yapar.",
    },
    journal: {
      title: "Kayıtlarınız sizindir",
      text: "Yalnızca bu telefonda dururlar; telefon kaybolursa veya uygulama silinirse kurtarılamazlar. Ara sıra Ayarlar’dan yedek oluşturun.",
    },
  },
  privacy: {
    title: "Gizlilik",
    subtitle: "Hesap yok, reklam yok, takip yok",
    camera: {
      title: "Fotoğraflar",
      text: "Fiyatlar bu telefonda okunur. Her fotoğraf okunduktan sonra silinir ve hiçbir yere gönderilmez.",
    },
    journal: {
      title: "Kayıtlar ve ayarlar",
      text: "Bu telefonda saklanır ve yalnızca sizin paylaştığınız bir dosyayla dışarı çıkar. Bu dosyalar şifrelenmez. Uygulamayı silmek her şeyi siler.",
    },
    rates: {
      title: "Döviz kurları",
      text: "Berapa bir kur listesi indirebilir. Her indirmede olduğu gibi sunucu IP adresinizi görür; fiyatlarınızı veya para birimlerinizi görmez.",
    },
    purchases: {
      title: "Satın alımlar",
      text: "Ödemeyi mağaza alır. Berapa yalnızca Pro’nuz olup olmadığını, planınızı ve bitiş tarihini öğrenir.",
    },
    diagnostics: {
      title: "Tanılama",
      text: "Kısa bir hata günlüğü bu telefonda kalır; içinde tutar, not veya taranan metin yoktur. Yalnızca siz paylaşırsanız gönderilir. Tanılamayı kapatmak onu siler.",
    },
  },
  notices: {
    title: "Açık kaynak bildirimleri",
    subtitle: "Berapa’nın yapımında kullanılan çalışmalar",
    assets: "Modeller, yazı tipleri ve veriler",
    packages: "Yazılım",
  },
};
