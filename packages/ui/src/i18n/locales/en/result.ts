export const result = {
  title: "Result",
  scannedPrice: "Price on the tag",
  typedPrice: "Price you typed",
  editedPrice: "Edited price",
  editPrice: "Edit price",
  convertedAmount: "In your money",
  addToTotal: "Add to total",
  notSaved: "Not added. Try again.",
  rateAge_one: "{{count, number}} day old",
  rateAge_other: "{{count, number}} days old",
  customRate: "Your rate",
  cardFee: "Includes {{percent}} card fee",
  ratesUnavailable: "Rates unavailable — connect once",
  convertedLater: "It will be converted when rates arrive.",
  thousands: {
    question: "Menus often drop the thousands.",
    accept: "Use {{amount}}",
  },
  limitPreview: {
    remaining: "Leaves {{amount}} of today’s limit",
    exceeded: "Puts you {{amount}} over today’s limit",
  },
} as const;
