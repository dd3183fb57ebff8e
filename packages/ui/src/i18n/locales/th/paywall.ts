import type { Translation } from "../../translation";
import type { paywall as english } from "../en/paywall";

export const paywall: Translation<typeof english> = {
  title: "Berapa Pro",
  reasons: {
    general: "ทุกการสแกน ทุกวัน ทุกยอดรวม",
    quota: "คุณใช้สแกนฟรี 5 ครั้งของวันนี้หมดแล้ว",
    history: "ดูย้อนหลังได้เกินหนึ่งสัปดาห์",
    summaries: "ดูว่าคุณใช้เงินไปกับอะไร",
    limits: "ตั้งวงเงินรายสัปดาห์และรายเดือน",
  },
  benefits: {
    scans: {
      title: "สแกนไม่จำกัด",
      subtitle: "ทั้งตะกร้า ทั้งเมนู",
    },
    limits: {
      title: "วงเงินรายสัปดาห์และรายเดือน",
      subtitle: "คุมงบได้ตลอดทริป",
    },
    summaries: {
      title: "สรุป",
      subtitle: "ยอดใช้จ่ายตามวันและหมวดหมู่",
    },
    history: {
      title: "ประวัติทั้งหมด",
      subtitle: "ทุกวันที่คุณบันทึกไว้",
    },
  },
  plans: {
    label: "แพ็กเกจ",
    loading: "กำลังโหลดราคาจากสโตร์",
    savings: "ประหยัด {{percent}}",
    yearly: {
      name: "รายปี",
      description: "เดือนละ {{pricePerMonth}}",
      period: "ต่อปี",
      subscribe: "สมัครในราคา {{price}} ต่อปี",
    },
    monthly: {
      name: "รายเดือน",
      description: "สำหรับทริปเดียว",
      period: "ต่อเดือน",
      subscribe: "สมัครในราคา {{price}} ต่อเดือน",
    },
  },
  renewal: "ต่ออายุอัตโนมัติจนกว่าจะยกเลิกในบัญชีสโตร์ของคุณ",
  freePlan: "ไม่มี Pro ก็ใช้ได้ รับสแกนฟรี 5 ครั้งใหม่ทุกเที่ยงคืน",
  continueFree: "ใช้ต่อโดยไม่มี Pro",
  restore: "กู้คืนการซื้อ",
  notices: {
    cancelled: {
      title: "ยกเลิกการซื้อแล้ว",
      message: "ไม่มีการเรียกเก็บเงิน",
    },
    failed: {
      title: "สโตร์แจ้งว่ามีปัญหา",
      message: "ตรวจสอบบัญชีสโตร์ แล้วลองอีกครั้ง",
    },
    timeout: {
      title: "สโตร์ไม่ตอบกลับ",
      message: "ลองอีกครั้ง หากถูกเรียกเก็บเงินแล้ว ให้กู้คืนการซื้อเพื่อปลดล็อก Pro",
    },
    offline: {
      title: "คุณออฟไลน์อยู่",
      message: "เชื่อมต่ออินเทอร์เน็ต แล้วลองอีกครั้ง",
    },
    unavailable: {
      title: "สโตร์ไม่พร้อมใช้งาน",
      message: "ยังซื้อหรือกู้คืน Pro ที่นี่ไม่ได้ แต่พิมพ์ราคาเองได้ฟรีเสมอ",
    },
    awaitingApproval: {
      title: "กำลังรอการชำระเงิน",
      message: "Pro จะปลดล็อกเมื่อสโตร์อนุมัติ",
    },
    nothingToRestore: {
      title: "ไม่พบการสมัครสมาชิก",
      message: "ตรวจสอบว่าเครื่องนี้ใช้บัญชีสโตร์เดียวกับที่ซื้อ Pro",
    },
    restored: {
      title: "กู้คืน Pro แล้ว",
      message: "ปลดล็อกทุกอย่างบนเครื่องนี้แล้ว",
    },
  },
  success: {
    title: "คุณมี Berapa Pro แล้ว",
    message: "ขอบคุณ ทั้งหมดนี้ปลดล็อกแล้ว",
  },
};
