import type { Translation } from "../../translation";
import type { rates as english } from "../en/rates";

export const rates: Translation<typeof english> = {
  title: "อัตราแลกเปลี่ยน",
  subtitle: "เก็บไว้ในเครื่อง จึงใช้ได้แม้ออฟไลน์",
  date: "ณ วันที่ {{date}}",
  market: {
    title: "อัตราตลาด",
    fresh: "ล่าสุด",
    sameCurrency: "ราคาเป็นสกุลเงินหลักของคุณอยู่แล้ว",
    missingPair: "ไม่มีอัตราจาก {{sourceCurrency}} เป็น {{homeCurrency}}",
  },
  refresh: "อัปเดตอัตรา",
  outcomes: {
    updated: {
      title: "อัปเดตอัตราแล้ว",
      message: "รายการที่บันทึกไว้ยังใช้อัตราเดิม",
    },
    alreadyNewest: {
      title: "คุณมีอัตราล่าสุดแล้ว",
      message: "ยังไม่มีอัตราที่ใหม่กว่านี้",
    },
    bundledOnly: {
      title: "อัตราใหม่จะมาพร้อมการอัปเดตแอป",
      message: "ระหว่างนี้เพิ่มอัตราของคุณเองได้ด้านล่าง",
    },
    offline: {
      title: "คุณออฟไลน์อยู่",
      message: "เชื่อมต่อแล้วลองอีกครั้ง",
    },
    failed: {
      title: "อัปเดตอัตราไม่สำเร็จ",
      message: "ไม่มีอะไรเปลี่ยน ลองอีกครั้งภายหลัง",
    },
  },
  realCost: {
    title: "ยอดที่คุณจ่ายจริง",
    footnote: "ทั้งสองอย่างมีผลกับรายการใหม่เท่านั้น ค่าธรรมเนียมบัตรจะบวกเฉพาะเมื่อใช้อัตราตลาด",
  },
  custom: {
    title: "อัตราของคุณเอง",
    add: "เพิ่มอัตราของคุณเอง",
    addSubtitle: "สำหรับเงินสดจากตู้ ATM หรือร้านแลกเงิน",
    paid: "ฉันจ่าย",
    received: "และได้รับ",
    paidCurrency: "สกุลเงินที่จ่าย",
    receivedCurrency: "สกุลเงินที่ได้รับ",
    next: "ถัดไป",
    saveAnyway: "ยืนยันบันทึก",
    yourRate: "อัตราของคุณ",
    better: "ดีกว่าตลาด {{percent}}",
    worse: "แย่กว่าตลาด {{percent}}",
    equal: "เท่ากับตลาด",
    implausible: "ต่างจากอัตราตลาดมาก โปรดตรวจทั้งสองยอด",
    noMarketRate: "ไม่มีอัตราตลาดให้เทียบ",
    hint: "รวมค่าธรรมเนียมไว้ในยอดที่จ่ายด้วย",
    replaces: "แทนที่อัตรา {{currencyCode}} เดิมของคุณ",
    errors: {
      sameCurrency: "เลือกสองสกุลเงินที่ต่างกัน",
      homeCurrency: "เลือกสกุลเงินต่างประเทศที่คุณได้รับ",
    },
    unused: "ไม่ใช้ขณะที่ {{currencyCode}} เป็นสกุลเงินหลัก",
    removed: "{{currencyCode}} กลับไปใช้อัตราตลาดแล้ว",
  },
  cardFee: {
    title: "ค่าธรรมเนียมบัตร",
    subtitle: "ที่ธนาคารบวกเพิ่มในต่างประเทศ",
    off: "ปิด",
    range: "ไม่เกิน {{percent}}",
    removed: "ลบค่าธรรมเนียมบัตรแล้ว",
  },
};
