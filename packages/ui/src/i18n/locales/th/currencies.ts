import type { Translation } from "../../translation";
import type { currencies as english } from "../en/currencies";

export const currencies: Translation<typeof english> = {
  home: {
    title: "สกุลเงินหลัก",
    subtitle: "ราคาจะแปลงเป็นสกุลเงินนี้",
  },
  source: {
    title: "สกุลเงินของราคา",
    subtitle: "สกุลเงินบนป้ายที่คุณสแกน",
  },
  price: {
    title: "สกุลเงินของราคานี้",
    subtitle: "ราคาอื่นยังใช้สกุลเงินเดิม",
    change: "เปลี่ยนสกุลเงิน {{currencyCode}}",
  },
  search: "สกุลเงิน รหัส หรือประเทศ",
  recent: "ใช้ล่าสุด",
  suggested: "แนะนำ",
  all: "สกุลเงินทั้งหมด",
  matchCount_other: "พบ {{count, number}} สกุลเงิน",
  unitsPerHomeUnit: "{{rate}} ต่อ {{homeCurrency}}",
  homeUnitsPerUnit: "เท่ากับ {{rate}} {{homeCurrency}}",
  noMatch: {
    title: "ไม่พบสกุลเงิน",
    message: "ลองพิมพ์ชื่อประเทศ หรือรหัส เช่น THB",
  },
  suggestion: {
    question: "อยู่ที่{{regionName}}ใช่ไหม",
    accept: "ใช้ {{currencyCode}}",
  },
};
