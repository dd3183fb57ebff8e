export const entry = {
  editorTitle: "Edit entry",
  price: "Price",
  note: "Note",
  notePlaceholder: "What was it?",
  date: "Date",
  changeDate: "Change date: {{date}}",
  lockedDate: {
    title: "That day is older than a week",
    message: "The Journal will show this entry only with Pro.",
  },
  deleted: "Entry deleted",
  scanPrice: "Scan a price",
  unconverted: {
    count_one: "{{count, number}} not converted",
    count_other: "{{count, number}} not converted",
    notice_one:
      "{{count, number}} entry is not converted yet. It will count once its rate arrives.",
    notice_other:
      "{{count, number}} entries are not converted yet. They will count once their rates arrive.",
  },
} as const;
