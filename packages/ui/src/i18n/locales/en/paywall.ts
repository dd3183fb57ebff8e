export const paywall = {
  title: "Berapa Pro",
  reasons: {
    general: "Every scan, every day, every total",
    quota: "You have used today’s 5 free scans",
    history: "Open the days older than a week",
    summaries: "See where your money went",
    limits: "Set limits for the week and the month",
  },
  benefits: {
    scans: {
      title: "Unlimited scans",
      subtitle: "The whole basket, the whole menu",
    },
    limits: {
      title: "Weekly and monthly limits",
      subtitle: "Keep a trip on budget",
    },
    summaries: {
      title: "Summaries",
      subtitle: "Spending by day and category",
    },
    history: {
      title: "Full history",
      subtitle: "Every day you have recorded",
    },
  },
  plans: {
    label: "Plans",
    loading: "Getting prices from the store",
    savings: "Save {{percent}}",
    yearly: {
      name: "Yearly",
      description: "{{pricePerMonth}} a month",
      period: "a year",
      subscribe: "Subscribe for {{price}} a year",
    },
    monthly: {
      name: "Monthly",
      description: "For one trip",
      period: "a month",
      subscribe: "Subscribe for {{price}} a month",
    },
  },
  renewal: "Renews automatically until you cancel in your store account.",
  freePlan: "Berapa works without Pro: 5 free scans return at midnight.",
  continueFree: "Continue without Pro",
  restore: "Restore purchases",
  notices: {
    cancelled: {
      title: "Purchase cancelled",
      message: "You were not charged.",
    },
    failed: {
      title: "The store reported a problem",
      message: "Check your store account, then try again.",
    },
    timeout: {
      title: "The store didn’t answer in time",
      message: "Try again. If you were charged, Restore purchases unlocks Pro.",
    },
    offline: {
      title: "You are offline",
      message: "Connect to reach the store, then try again.",
    },
    unavailable: {
      title: "The store isn’t available",
      message: "Pro can’t be bought or restored here right now. Typing a price is always free.",
    },
    awaitingApproval: {
      title: "Waiting for the payment",
      message: "Pro unlocks once the store approves it.",
    },
    nothingToRestore: {
      title: "No subscription found",
      message: "Check that this phone uses the store account that bought Pro.",
    },
    restored: {
      title: "Pro is restored",
      message: "Everything is unlocked on this phone.",
    },
  },
  success: {
    title: "You have Berapa Pro",
    message: "Thank you. All of this is unlocked.",
  },
} as const;
