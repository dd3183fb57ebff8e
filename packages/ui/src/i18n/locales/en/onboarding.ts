export const onboarding = {
  progress: "Step {{stepNumber}} of {{stepCount}}",
  currencies: {
    title: "Any price, in your money",
    message: "Point Berapa at a tag or a menu. No account, and it works offline.",
    home: "Your home currency",
    source: "Prices you will scan",
  },
  camera: {
    title: "Your camera reads the price",
    onDevice: {
      title: "Read on this phone",
      subtitle: "Photos are never sent anywhere",
    },
    noPhotos: {
      title: "No photos kept",
      subtitle: "Each one is discarded once it is read",
    },
    freeScans: {
      title: "Five free scans a day",
      subtitle: "Unclear scans do not count",
    },
  },
} as const;
