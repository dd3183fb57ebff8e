export const recovery = {
  readFailure: {
    title: "Couldn’t open your journal",
    message:
      "The phone’s storage didn’t answer. Nothing was changed or erased. Try again, or restart the phone.",
  },
  saveFailure: {
    title: "Couldn’t save",
    message: "Your change isn’t saved yet. The phone may be full: free some space and try again.",
  },
  renderError: {
    title: "Something went wrong",
    message: "This screen couldn’t be shown. Your saved entries are safe on this phone.",
  },
  newerFormat: {
    title: "Update Berapa to continue",
    message:
      "Your journal was saved by a newer version of the app. It is untouched, and opens after you update.",
  },
  corruptData: {
    title: "Some saved data couldn’t be read",
    message:
      "Everything else has loaded, but some entries or settings may be missing. The unreadable part is kept in Settings, under Export and backup.",
  },
  unknownRoute: {
    title: "This page doesn’t exist",
    message: "The link may be old or incomplete.",
    openScan: "Go to Scan",
  },
} as const;
