import type { Translation } from "../../translation";
import type { summaries as english } from "../en/summaries";

export const summaries: Translation<typeof english> = {
  subtitle: "คุณใช้เงินไปกับอะไร",
  period: "ช่วงเวลา",
  week: {
    label: "สัปดาห์",
    previous: "สัปดาห์ก่อนหน้า",
    next: "สัปดาห์ถัดไป",
    empty: "ไม่มีรายการในสัปดาห์นี้",
    locked: "ดูภาพรวมทั้งสัปดาห์",
  },
  month: {
    label: "เดือน",
    previous: "เดือนก่อนหน้า",
    next: "เดือนถัดไป",
    empty: "ไม่มีรายการในเดือนนี้",
    locked: "ดูภาพรวมทั้งเดือน",
  },
  emptyMessage: "ราคาที่คุณเพิ่มจะแสดงที่นี่ตามวันและหมวดหมู่",
  lockedMessage: "ยอดใช้จ่ายรายวันและหมวดหมู่ ตามสัปดาห์หรือเดือน",
  unlock: "ปลดล็อกด้วย Pro",
  remaining: "เหลือ {{amount}} จาก {{limit}}",
  excess: "เกินวงเงิน {{limit}} อยู่ {{amount}}",
  dailyAverage: "เฉลี่ยวันละ {{amount}}",
  chart: {
    label: "ยอดใช้จ่ายรายวัน",
    limitLine: "วงเงิน · วันละ {{amount}}",
    day: "{{date}}: {{amount}}",
    dayOverLimit: "{{date}}: {{amount}} เกินวงเงิน",
  },
};
