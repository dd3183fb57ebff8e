import type { Translation } from "../../translation";
import type { recovery as english } from "../en/recovery";

export const recovery: Translation<typeof english> = {
  readFailure: {
    title: "Defteriniz açılamadı",
    message:
      "Telefonun depolama alanı yanıt vermedi. Hiçbir şey değişmedi veya silinmedi. Tekrar deneyin ya da telefonu yeniden başlatın.",
  },
  saveFailure: {
    title: "Kaydedilemedi",
    message: "Değişikliğiniz henüz kaydedilmedi. Telefon dolu olabilir: yer açıp tekrar deneyin.",
  },
  renderError: {
    title: "Bir sorun oluştu",
    message: "Bu ekran gösterilemedi. Kayıtlarınız bu telefonda güvende.",
  },
  newerFormat: {
    title: "Devam etmek için Berapa’yı güncelleyin",
    message:
      "Defteriniz uygulamanın daha yeni bir sürümüyle kaydedilmiş. Olduğu gibi duruyor ve güncellemeden sonra açılacak.",
  },
  corruptData: {
    title: "Bazı veriler okunamadı",
    message:
      "Geri kalan her şey yüklendi, ancak bazı kayıtlar veya ayarlar eksik olabilir. Okunamayan kısım Ayarlar’da, Dışa aktarma ve yedek altında saklanıyor.",
  },
  unknownRoute: {
    title: "Böyle bir sayfa yok",
    message: "Bağlantı eski veya eksik olabilir.",
    openScan: "Taramaya git",
  },
};
