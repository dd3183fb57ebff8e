import type { Translation } from "../../translation";
import type { backup as english } from "../en/backup";

export const backup: Translation<typeof english> = {
  title: "ส่งออกและสำรองข้อมูล",
  subtitle: "ประวัติของคุณอยู่ในเครื่องนี้เท่านั้น",
  backupSection: "สำรองข้อมูล",
  create: {
    title: "สร้างไฟล์สำรอง",
    subtitle: "ทุกรายการ รอบ และการตั้งค่าในไฟล์เดียว",
  },
  restore: {
    title: "กู้คืนจากไฟล์สำรอง",
    subtitle: "เพิ่มส่วนที่ขาด โดยไม่ลบอะไร",
  },
  backupFootnote: "เก็บไฟล์ไว้นอกเครื่องนี้ เช่น ในไดรฟ์บนคลาวด์ ใครที่มีไฟล์ก็เปิดอ่านได้",
  spreadsheetSection: "สเปรดชีต",
  csv: {
    title: "ส่งออกเป็น CSV",
    freeSubtitle: "7 วันล่าสุด สำหรับแพ็กเกจฟรี",
    proSubtitle: "ทุกวันที่คุณบันทึกไว้",
    fullHistory: "ส่งออกประวัติทั้งหมด",
  },
  corruptSection: "ข้อมูลที่อ่านไม่ได้",
  corrupt: {
    title: "แชร์ข้อมูลที่อ่านไม่ได้",
    subtitle_other: "แยกเก็บไว้ {{count, number}} ส่วน โดยไม่ได้ลบ",
  },
  progress: {
    exporting: "กำลังเตรียมไฟล์",
    validating: "กำลังตรวจสอบไฟล์",
    restoring: "กำลังกู้คืนรายการ",
  },
  preview: {
    title: "กู้คืนไฟล์สำรองนี้ไหม",
    subtitle: "สร้างเมื่อ {{date}}",
    newEntries: "รายการที่จะเพิ่ม",
    newSessions: "รอบที่จะเพิ่ม",
    existingEntries: "รายการที่มีอยู่แล้ว",
    settings: "การตั้งค่า",
    backupSettings: "จากไฟล์สำรอง",
    currentSettings: "คงเดิม",
    note: "รายการในเครื่องนี้จะไม่ถูกแก้ไขหรือลบ",
    recalculation: "รายการใหม่จะคำนวณเป็น {{currencyCode}} ตามอัตราปัจจุบัน",
    confirm: "กู้คืน",
  },
  exported: {
    title_other: "เตรียมไฟล์ {{count, number}} รายการแล้ว",
    message: "คุณจะมีสำเนาก็ต่อเมื่อได้บันทึกหรือส่งไฟล์แล้ว",
  },
  restored: {
    title_other: "กู้คืนแล้ว {{count, number}} รายการ",
    message: "ดูได้ในประวัติ",
  },
  outcomes: {
    settingsRestored: {
      title: "กู้คืนการตั้งค่าแล้ว",
      message: "ไฟล์สำรองนี้ไม่มีรายการ",
    },
    sessionsRestored: {
      title: "กู้คืนรอบแล้ว",
      message: "รายการของรอบเหล่านี้มีอยู่ในเครื่องแล้ว",
    },
    nothingToExport: {
      title: "ไม่มีรายการให้ส่งออก",
      message: "ไม่มีรายการในช่วงวันที่แพ็กเกจของคุณครอบคลุม",
    },
    nothingToRestore: {
      title: "ไม่มีอะไรต้องเพิ่ม",
      message: "ทุกรายการในไฟล์สำรองนี้มีอยู่ในเครื่องแล้ว",
    },
    restoreIncomplete: {
      title: "กู้คืนไม่เสร็จ",
      message: "เพิ่มพื้นที่ว่าง แล้วกู้คืนไฟล์เดิมเพื่อเพิ่มส่วนที่เหลือ",
    },
    shareFailed: {
      title: "แชร์ไฟล์ไม่สำเร็จ",
      message: "พื้นที่อาจเต็ม เพิ่มพื้นที่ว่างแล้วลองอีกครั้ง",
    },
  },
  refusals: {
    title: "ยังไม่ได้กู้คืนอะไร",
    tooLarge: "ไฟล์นี้ใหญ่เกิน 50 MB ซึ่งเกินขนาดไฟล์สำรอง โปรดเลือกไฟล์อื่น",
    unreadable: "เปิดไฟล์ไม่ได้ ดาวน์โหลดลงเครื่องนี้แล้วลองอีกครั้ง",
    empty: "ไฟล์นี้ว่างเปล่า ดาวน์โหลดหรือคัดลอกอีกครั้ง",
    notBackup: "นี่ไม่ใช่ไฟล์สำรองของ Berapa โปรดเลือกไฟล์ที่ชื่อขึ้นต้นด้วย berapa-backup",
    truncated: "ไฟล์สำรองนี้ไม่ครบหรือเสียหาย ดาวน์โหลดหรือคัดลอกอีกครั้ง",
    newerVersion: "ไฟล์สำรองนี้มาจาก Berapa เวอร์ชันที่ใหม่กว่า อัปเดตแอปแล้วลองอีกครั้ง",
    invalidField: "ไฟล์สำรองนี้มีค่าที่ไม่ถูกต้องที่ {{fieldPath}} โปรดใช้สำเนาที่ไม่ได้แก้ไข",
  },
};
