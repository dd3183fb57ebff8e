import type { Translation } from "../../translation";
import type { entry as english } from "../en/entry";

export const entry: Translation<typeof english> = {
  editorTitle: "แก้ไขรายการ",
  price: "ราคา",
  note: "โน้ต",
  notePlaceholder: "ซื้ออะไร",
  date: "วันที่",
  changeDate: "เปลี่ยนวันที่: {{date}}",
  lockedDate: {
    title: "วันนั้นเก่ากว่าหนึ่งสัปดาห์",
    message: "ต้องใช้ Pro จึงจะเห็นรายการนี้ในประวัติ",
  },
  deleted: "ลบรายการแล้ว",
  scanPrice: "สแกนราคา",
  unconverted: {
    count_other: "ยังไม่แปลง {{count, number}} รายการ",
    notice_other: "ยังไม่ได้แปลง {{count, number}} รายการ จะนับรวมเมื่อมีอัตราแลกเปลี่ยน",
  },
};
