import type { Translation } from "../../translation";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {
  progress: "ขั้นตอนที่ {{stepNumber}} จาก {{stepCount}}",
  currencies: {
    title: "ทุกราคา เป็นเงินของคุณ",
    message: "ส่อง Berapa ไปที่ป้ายราคาหรือเมนู ไม่ต้องมีบัญชี และใช้ออฟไลน์ได้",
    home: "สกุลเงินหลักของคุณ",
    source: "ราคาที่คุณจะสแกน",
  },
  camera: {
    title: "กล้องของคุณอ่านราคาให้",
    onDevice: {
      title: "อ่านในเครื่องนี้",
      subtitle: "ไม่ส่งรูปภาพไปที่ใดเลย",
    },
    noPhotos: {
      title: "ไม่เก็บรูปภาพ",
      subtitle: "ลบทิ้งทันทีที่อ่านเสร็จ",
    },
    freeScans: {
      title: "สแกนฟรีวันละ 5 ครั้ง",
      subtitle: "ไม่นับครั้งที่อ่านไม่ชัด",
    },
  },
};
