export const scan = {
  shutter: "Scan price",
  typePrice: "Type a price",
  typePriceInstead: "Type a price instead",
  torch: "Torch",
  zoomIn: "Zoom in",
  resetZoom: "Reset zoom",
  changeCurrency: "{{sourceCurrency}} to {{homeCurrency}}, change currency",
  hint: "Fit one price in the frame",
  starting: "Starting the camera…",
  reading: "Reading the price…",
  rejected: "Couldn't read a price clearly — try closer",
  rejectionHints: {
    multiplePrices: "There are several prices in the frame.",
    cutOff: "Part of the price is outside the frame.",
    blurred: "The picture is blurred. Hold still.",
  },
  added: "Added {{amount}}",
  quota: {
    ratio: "{{remainingCount}} of {{dailyCount}}",
    remaining: "{{ratio}} scans left",
    unlimited: "Unlimited scans",
    used: "Free scans return at midnight",
    upgrade: "Get Pro",
  },
  today: {
    total: "Today {{amount}}",
    dailyLimit: "Daily limit",
    remaining: "{{amount}} left of {{limitAmount}}",
    exceeded: "{{amount}} over the limit",
    unconverted_one: "{{count, number}} entry not converted",
    unconverted_other: "{{count, number}} entries not converted",
  },
  problems: {
    permissionUndetermined: {
      title: "Scan prices with your camera",
      message: "Prices are read on this phone. Photos are never kept or sent.",
      action: "Allow camera",
    },
    permissionDenied: {
      title: "Camera access is off",
      message: "Turn it on to scan prices. Photos never leave this phone.",
      action: "Open settings",
    },
    cameraUnavailable: {
      title: "The camera didn’t start",
      message: "Close any other app that is using it, then try again.",
    },
    recognizerUnavailable: {
      title: "The price reader didn’t start",
      message: "Try again. If it keeps happening, restart Berapa.",
    },
  },
} as const;
