import type { Translation } from "../../translation";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {
  subtitle: "ทุกอย่างอยู่ในเครื่องนี้",
  showUsd: {
    title: "แสดงดอลลาร์สหรัฐ",
    subtitle: "คู่กับสกุลเงินหลัก",
    subtitleForUsdHome: "เมื่อสกุลเงินหลักไม่ใช่ USD",
  },
  limitSummary: {
    none: "ยังไม่ได้ตั้ง",
    day: "วันละ {{amount}}",
    week: "สัปดาห์ละ {{amount}}",
    month: "เดือนละ {{amount}}",
  },
  subscription: {
    free: "แพ็กเกจฟรี · สแกนวันละ 5 ครั้ง",
    active: "ใช้งานอยู่",
    paidUntil: "ใช้ได้ถึง {{date}}",
    renewalUnconfirmed: "เชื่อมต่อเพื่อยืนยันการต่ออายุ",
    restoreSubtitle: "หากเคยสมัครไว้แล้ว",
    manage: "จัดการการสมัครสมาชิก",
    manageSubtitle: "เปลี่ยนหรือยกเลิกในสโตร์",
  },
  backupSubtitle: "สเปรดชีตหรือไฟล์สำรอง",
  diagnostics: {
    title: "การวินิจฉัย",
    subtitle: "บันทึกข้อผิดพลาด โดยไม่มีราคา",
    share: "แชร์บันทึกข้อผิดพลาด",
    noErrors: "ยังไม่มีข้อผิดพลาด",
    errorCount_other: "พบข้อผิดพลาด {{count, number}} ครั้ง",
  },
  version: "Berapa {{version}}",
  homeCurrency: {
    title: "เปลี่ยนเป็น {{currencyCode}} ไหม",
    message: "ทุกรายการจะคำนวณใหม่เป็น {{currencyCode}} ตามอัตราปัจจุบัน ราคาที่สแกนไว้จะไม่เปลี่ยน",
    noRateTitle: "ไม่มีอัตราจาก {{previousCurrency}} เป็น {{currencyCode}}",
    noRateMessage: "แปลงวงเงินไม่ได้ รายการที่ไม่มีอัตราจะยังไม่ถูกแปลงจนกว่าจะได้อัตรา",
    previousLimit: "ตอนนี้ {{amount}}",
    limitRemoved: "จะถูกลบ",
    confirm: "เปลี่ยนสกุลเงิน",
    progress: "กำลังคำนวณยอดใหม่",
    changed: "สกุลเงินหลักเป็น {{currencyCode}} แล้ว",
  },
  display: {
    title: "ภาษาและธีม",
    subtitle: "รูปแบบตัวเลขเป็นไปตามภูมิภาคของเครื่อง",
    language: "ภาษา",
    systemLanguage: "ตามเครื่อง",
    appearance: "ธีม",
    appearances: {
      system: "ตามระบบ",
      light: "สว่าง",
      dark: "มืด",
    },
  },
};
