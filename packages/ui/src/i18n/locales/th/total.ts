import type { Translation } from "../../translation";
import type { total as english } from "../en/total";

export const total: Translation<typeof english> = {
  subtitle: "หนึ่งตะกร้า หนึ่งโต๊ะ หรือทั้งวัน",
  started: "เริ่ม {{start}}",
  empty: "สแกนราคาเพื่อเริ่มรวมยอด",
  thisSession: "รอบนี้",
  needsRates: "ใช้ได้เมื่อแปลงครบทุกรายการ",
  newSession: {
    title: "รอบใหม่",
    subtitle: "รอบนี้จะปิดและเก็บไว้ในประวัติ",
    nameLabel: "ชื่อของรอบที่จะปิด (ไม่บังคับ)",
    submit: "เริ่มรอบใหม่",
    done: "เก็บรอบไว้ในประวัติแล้ว",
  },
  clear: {
    subtitle: "ลบทุกรายการในรอบนี้",
    title_other: "ล้าง {{count, number}} รายการไหม",
    message: "รายการจะถูกลบจากประวัติด้วย หากต้องการเก็บไว้ ให้เริ่มรอบใหม่แทน",
    confirm: "ล้างรายการ",
    done_other: "ล้าง {{count, number}} รายการแล้ว",
  },
  surcharge: {
    service: {
      title: "เพิ่มค่าบริการ",
      note: "ค่าบริการ {{percent}}",
    },
    tax: {
      title: "เพิ่มภาษี",
      note: "ภาษี {{percent}}",
    },
    subtitle: "คิดเป็นเปอร์เซ็นต์ของ {{amount}}",
    prompt: "ใส่เปอร์เซ็นต์ตามบิล",
    preview: "เพิ่ม {{amount}}",
    tooSmall: "น้อยเกินไป โปรดใส่เปอร์เซ็นต์ที่สูงขึ้น",
    submit: "เพิ่มในยอดรวม",
  },
  split: {
    title: "หารบิล",
    menuSubtitle: "ดูว่าแต่ละคนจ่ายเท่าไร",
    subtitle: "รวมกันได้ {{amount}} พอดี",
    people: "จำนวนคน",
    equalShare: "จ่ายคนละ",
    share_other: "{{count, number}} คน จ่ายคนละ",
  },
};
