export const settings = {
  subtitle: "Everything stays on this phone",
  showUsd: {
    title: "Show US dollars",
    subtitle: "Beside your home currency",
    subtitleForUsdHome: "When your home currency isn’t USD",
  },
  limitSummary: {
    none: "None set",
    day: "{{amount}} a day",
    week: "{{amount}} a week",
    month: "{{amount}} a month",
  },
  subscription: {
    free: "Free plan · 5 scans a day",
    active: "Active",
    paidUntil: "paid until {{date}}",
    renewalUnconfirmed: "connect to confirm the renewal",
    restoreSubtitle: "If you subscribed before",
    manage: "Manage subscription",
    manageSubtitle: "Change or cancel it in the store",
  },
  backupSubtitle: "Spreadsheet or backup file",
  diagnostics: {
    title: "Diagnostics",
    subtitle: "Error log, with no prices in it",
    share: "Share the error log",
    noErrors: "No errors recorded",
    errorCount_one: "{{count, number}} error recorded",
    errorCount_other: "{{count, number}} errors recorded",
  },
  version: "Berapa {{version}}",
  homeCurrency: {
    title: "Change to {{currencyCode}}?",
    message:
      "Every entry is recalculated in {{currencyCode}} at current rates. The prices you scanned stay as they are.",
    noRateTitle: "No rate from {{previousCurrency}} to {{currencyCode}}",
    noRateMessage:
      "Limits can’t be converted. Entries without a rate stay unconverted until one arrives.",
    previousLimit: "Now {{amount}}",
    limitRemoved: "Will be removed",
    confirm: "Change currency",
    progress: "Recalculating your entries",
    changed: "Your home currency is now {{currencyCode}}",
  },
  display: {
    title: "Language and appearance",
    subtitle: "Number formats follow your phone’s region",
    language: "Language",
    systemLanguage: "Same as the phone",
    appearance: "Appearance",
    appearances: {
      system: "System",
      light: "Light",
      dark: "Dark",
    },
  },
} as const;
