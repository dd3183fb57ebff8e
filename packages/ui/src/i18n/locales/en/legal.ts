export const legal = {
  terms: {
    title: "Terms",
    subtitle: "What you can expect from Berapa",
    estimates: {
      title: "Amounts are estimates",
      text: "A camera can misread a price, and your bank or money changer uses its own rate. Check the price before you pay. Berapa is provided as is, and gives no financial advice.",
    },
    freePlan: {
      title: "The free plan",
      text: "Five scans a day, typed prices, a daily limit, the last seven days of your journal and backups are free, with no end date.",
    },
    subscription: {
      title: "Berapa Pro",
      text: "Pro is a monthly or yearly subscription, charged to your store account at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the period ends.",
    },
    cancelling: {
      title: "Cancelling and refunds",
      text: "Cancel in your store account, or from Manage subscription in Settings. Pro lasts until the paid period ends; after that your entries are kept and older days lock again. The store handles refunds.",
    },
    journal: {
      title: "Your journal is yours",
      text: "It exists only on this phone, so it can’t be recovered if the phone is lost or the app is removed. Create a backup in Settings from time to time.",
    },
  },
  privacy: {
    title: "Privacy",
    subtitle: "No account, no ads, no tracking",
    camera: {
      title: "Photos",
      text: "Prices are read on this phone. Each photo is discarded once it is read, and is never sent anywhere.",
    },
    journal: {
      title: "Entries and settings",
      text: "They are stored on this phone, and leave it only in a file that you share yourself. Those files are not encrypted. Removing the app erases everything.",
    },
    rates: {
      title: "Exchange rates",
      text: "Berapa may download a list of exchange rates. As with any download, the server sees your IP address, but nothing about your prices or currencies.",
    },
    purchases: {
      title: "Purchases",
      text: "The store handles payment. Berapa learns only whether you have Pro, on which plan and until when.",
    },
    diagnostics: {
      title: "Diagnostics",
      text: "A short error log stays on this phone, with no amounts, notes or scanned text. It is sent only if you share it. Turning Diagnostics off erases it.",
    },
  },
  notices: {
    title: "Open-source notices",
    subtitle: "The work that Berapa is built with",
    assets: "Models, fonts and data",
    packages: "Software",
  },
} as const;
