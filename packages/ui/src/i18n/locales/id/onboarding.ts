import type { Translation } from "../../translation";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {
  progress: "Langkah {{stepNumber}} dari {{stepCount}}",
  currencies: {
    title: "Semua harga, dalam uang Anda",
    message: "Arahkan Berapa ke label atau menu. Tanpa akun, dan bisa offline.",
    home: "Mata uang utama Anda",
    source: "Harga yang akan Anda pindai",
  },
  camera: {
    title: "Kamera Anda membaca harganya",
    onDevice: {
      title: "Dibaca di ponsel ini",
      subtitle: "Foto tidak dikirim ke mana pun",
    },
    noPhotos: {
      title: "Foto tidak disimpan",
      subtitle: "Langsung dibuang setelah dibaca",
    },
    freeScans: {
      title: "Lima pindaian gratis sehari",
      subtitle: "Pindaian yang tidak jelas tidak dihitung",
    },
  },
};
