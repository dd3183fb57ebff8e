import type { Translation } from "../../translation";
import type { scan as english } from "../en/scan";

export const scan: Translation<typeof english> = {
  shutter: "สแกนราคา",
  typePrice: "พิมพ์ราคา",
  typePriceInstead: "พิมพ์ราคาแทน",
  torch: "ไฟฉาย",
  zoomIn: "ซูมเข้า",
  resetZoom: "รีเซ็ตการซูม",
  changeCurrency: "{{sourceCurrency}} เป็น {{homeCurrency}} เปลี่ยนสกุลเงิน",
  hint: "จัดให้มีราคาเดียวในกรอบ",
  starting: "กำลังเปิดกล้อง…",
  reading: "กำลังอ่านราคา…",
  rejected: "อ่านราคาไม่ชัด — ลองเข้าใกล้อีกนิด",
  rejectionHints: {
    multiplePrices: "มีหลายราคาอยู่ในกรอบ",
    cutOff: "ราคาบางส่วนอยู่นอกกรอบ",
    blurred: "ภาพเบลอ ถือให้นิ่ง",
  },
  added: "เพิ่ม {{amount}} แล้ว",
  quota: {
    ratio: "{{remainingCount}}/{{dailyCount}}",
    remaining: "เหลือ {{ratio}} ครั้ง",
    unlimited: "สแกนไม่จำกัด",
    used: "สแกนฟรีได้อีกหลังเที่ยงคืน",
    upgrade: "สมัคร Pro",
  },
  today: {
    total: "วันนี้ {{amount}}",
    dailyLimit: "วงเงินรายวัน",
    remaining: "เหลือ {{amount}} จาก {{limitAmount}}",
    exceeded: "เกินวงเงิน {{amount}}",
    unconverted_other: "ยังไม่ได้แปลง {{count, number}} รายการ",
  },
  problems: {
    permissionUndetermined: {
      title: "สแกนราคาด้วยกล้อง",
      message: "อ่านราคาในเครื่องนี้ ไม่เก็บและไม่ส่งรูปภาพ",
      action: "อนุญาตให้ใช้กล้อง",
    },
    permissionDenied: {
      title: "การเข้าถึงกล้องปิดอยู่",
      message: "เปิดเพื่อสแกนราคา รูปภาพจะไม่ถูกส่งออกจากเครื่องนี้",
      action: "เปิดการตั้งค่า",
    },
    cameraUnavailable: {
      title: "เปิดกล้องไม่ได้",
      message: "ปิดแอปอื่นที่ใช้กล้องอยู่ แล้วลองอีกครั้ง",
    },
    recognizerUnavailable: {
      title: "เปิดตัวอ่านราคาไม่ได้",
      message: "ลองอีกครั้ง หากยังไม่ได้ ให้ปิดแล้วเปิด Berapa ใหม่",
    },
  },
};
