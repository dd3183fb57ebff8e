import type { Translation } from "../../translation";
import type { journal as english } from "../en/journal";

export const journal: Translation<typeof english> = {
  subtitle: "ทุกรายการที่คุณเพิ่ม",
  views: {
    label: "จัดกลุ่มตาม",
    days: "วัน",
    sessions: "รอบ",
  },
  empty: {
    title: "ยังไม่มีรายการ",
    message: "ทุกราคาที่คุณเพิ่มจะเก็บไว้ที่นี่ แยกตามวัน",
  },
  locked: {
    dayTitle_other: "{{count, number}} รายการ เก็บไว้ในเครื่องนี้",
    subtitle: "Pro ดูย้อนหลังได้เกินหนึ่งสัปดาห์",
    unlock: "ปลดล็อก",
  },
  search: {
    open: "ค้นหาในประวัติ",
    close: "ปิดการค้นหา",
    placeholder: "โน้ต รอบ หมวดหมู่ จำนวนเงิน",
    matchCount_other: "พบ {{count, number}} รายการ",
    searching: "กำลังค้นหา…",
    noMatchTitle: "ไม่พบรายการที่ตรงกัน",
    noMatchMessage: "ลองใช้คำในโน้ต ชื่อรอบ หมวดหมู่ หรือจำนวนเงิน",
    lockedTitle: "ไม่ได้ค้นหาในประวัติเก่า",
  },
  sessions: {
    emptyTitle: "ยังไม่มีรอบที่ปิดแล้ว",
    emptyMessage: "เมื่อเริ่มรอบใหม่ในหน้ายอดรวม รอบก่อนหน้าจะเก็บไว้ที่นี่",
    openTotal: "ไปที่ยอดรวม",
  },
  session: {
    title: "รอบ",
    unnamed: "รอบที่ไม่มีชื่อ",
    total: "ยอดรวมของรอบ",
    rename: "เปลี่ยนชื่อรอบ",
    nameLabel: "ชื่อรอบ",
    namePlaceholder: "ตลาดนัด",
    delete: "ลบรอบ",
    deleteTitle: "ลบรอบนี้ไหม",
    deleteMessage_other: "{{count, number}} รายการในรอบนี้จะถูกลบจากประวัติ",
    deleted: "ลบรอบแล้ว",
    lockedTitle: "รอบนี้เก่ากว่าหนึ่งสัปดาห์",
    lockedMessage: "รายการยังเก็บอยู่ในเครื่องนี้ เปิดดูได้ด้วย Pro",
    missingTitle: "ไม่มีรายการในรอบนี้",
    missingMessage: "รายการอาจถูกลบไปแล้ว",
    openJournal: "กลับไปที่ประวัติ",
  },
};
