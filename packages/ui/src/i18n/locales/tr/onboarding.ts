import type { Translation } from "../../translation";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {
  progress: "Adım {{stepNumber}}/{{stepCount}}",
  currencies: {
    title: "Her fiyat, sizin paranızla",
    message: "Berapa’yı bir etikete ya da menüye tutun. Hesap gerekmez, çevrimdışı da çalışır.",
    home: "Ana para biriminiz",
    source: "Tarayacağınız fiyatlar",
  },
  camera: {
    title: "Fiyatı kameranız okur",
    onDevice: {
      title: "Bu telefonda okunur",
      subtitle: "Fotoğraflar hiçbir yere gönderilmez",
    },
    noPhotos: {
      title: "Fotoğraf saklanmaz",
      subtitle: "Her biri okunur okunmaz silinir",
    },
    freeScans: {
      title: "Günde beş ücretsiz tarama",
      subtitle: "Okunamayan taramalar sayılmaz",
    },
  },
};
