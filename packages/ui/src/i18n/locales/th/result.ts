import type { Translation } from "../../translation";
import type { result as english } from "../en/result";

export const result: Translation<typeof english> = {
  title: "ผลลัพธ์",
  scannedPrice: "ราคาบนป้าย",
  typedPrice: "ราคาที่พิมพ์",
  editedPrice: "ราคาที่แก้ไขแล้ว",
  editPrice: "แก้ไขราคา",
  convertedAmount: "เป็นเงินของคุณ",
  addToTotal: "เพิ่มในยอดรวม",
  notSaved: "ยังไม่ได้เพิ่ม ลองอีกครั้ง",
  rateAge_other: "{{count, number}} วันที่แล้ว",
  customRate: "อัตราของคุณ",
  cardFee: "รวมค่าธรรมเนียมบัตร {{percent}}",
  ratesUnavailable: "ไม่มีอัตราแลกเปลี่ยน — เชื่อมต่อเน็ตสักครั้ง",
  convertedLater: "จะแปลงให้เมื่อได้อัตราแลกเปลี่ยน",
  thousands: {
    question: "เมนูมักละหลักพัน",
    accept: "ใช้ {{amount}}",
  },
  limitPreview: {
    remaining: "วงเงินวันนี้จะเหลือ {{amount}}",
    exceeded: "จะเกินวงเงินวันนี้ {{amount}}",
  },
};
