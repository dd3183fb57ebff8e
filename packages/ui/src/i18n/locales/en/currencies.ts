export const currencies = {
  home: {
    title: "Home currency",
    subtitle: "Prices are converted into it",
  },
  source: {
    title: "Prices are in",
    subtitle: "The currency on the tags you scan",
  },
  price: {
    title: "This price is in",
    subtitle: "Other prices keep their currency",
    change: "Change currency, {{currencyCode}}",
  },
  search: "Currency, code or country",
  recent: "Recent",
  suggested: "Suggested",
  all: "All currencies",
  matchCount_one: "{{count, number}} match",
  matchCount_other: "{{count, number}} matches",
  unitsPerHomeUnit: "{{rate}} per {{homeCurrency}}",
  homeUnitsPerUnit: "worth {{rate}} {{homeCurrency}}",
  noMatch: {
    title: "No currency found",
    message: "Try a country, or a code such as THB.",
  },
  suggestion: {
    question: "In {{regionName}}?",
    accept: "Use {{currencyCode}}",
  },
} as const;
