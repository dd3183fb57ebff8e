export const backup = {
  title: "Export and backup",
  subtitle: "This phone holds the only copy of your journal",
  backupSection: "Backup",
  create: {
    title: "Create a backup",
    subtitle: "Every entry, session and setting in one file",
  },
  restore: {
    title: "Restore from a backup",
    subtitle: "Adds what is missing, deletes nothing",
  },
  backupFootnote:
    "Keep the file off this phone, such as in a cloud drive. Anyone who has it can read it.",
  spreadsheetSection: "Spreadsheet",
  csv: {
    title: "Export as CSV",
    freeSubtitle: "The last 7 days, on the free plan",
    proSubtitle: "Every day you have recorded",
    fullHistory: "Export the full history",
  },
  corruptSection: "Unreadable data",
  corrupt: {
    title: "Share the unreadable data",
    subtitle_one: "{{count, number}} part was set aside, not deleted",
    subtitle_other: "{{count, number}} parts were set aside, not deleted",
  },
  progress: {
    exporting: "Preparing the file",
    validating: "Checking the file",
    restoring: "Restoring your entries",
  },
  preview: {
    title: "Restore this backup?",
    subtitle: "Created on {{date}}",
    newEntries: "Entries to add",
    newSessions: "Sessions to add",
    existingEntries: "Entries already here",
    settings: "Settings",
    backupSettings: "From the backup",
    currentSettings: "Stay as they are",
    note: "No entry on this phone is changed or deleted.",
    recalculation: "The new entries are recalculated in {{currencyCode}} at current rates.",
    confirm: "Restore",
  },
  exported: {
    title_one: "File prepared with {{count, number}} entry",
    title_other: "File prepared with {{count, number}} entries",
    message: "You have a copy only if you saved or sent it.",
  },
  restored: {
    title_one: "{{count, number}} entry restored",
    title_other: "{{count, number}} entries restored",
    message: "You will find them in the Journal.",
  },
  outcomes: {
    settingsRestored: {
      title: "Settings restored",
      message: "The backup has no entries.",
    },
    sessionsRestored: {
      title: "Sessions restored",
      message: "Their entries were already on this phone.",
    },
    nothingToExport: {
      title: "No entries to export",
      message: "There are none in the days that your plan covers.",
    },
    nothingToRestore: {
      title: "Nothing to add",
      message: "Every entry in this backup is already on this phone.",
    },
    restoreIncomplete: {
      title: "The restore didn’t finish",
      message: "Free some space, then restore the same file to add the rest.",
    },
    shareFailed: {
      title: "Couldn’t share the file",
      message: "The phone may be full. Free some space and try again.",
    },
  },
  refusals: {
    title: "Nothing was restored",
    tooLarge: "This file is over 50 MB, more than a backup can be. Choose another file.",
    unreadable: "The file couldn’t be opened. Download it to this phone, then try again.",
    empty: "This file is empty. Download or copy it again.",
    notBackup: "This isn’t a Berapa backup. Choose a file whose name starts with berapa-backup.",
    truncated: "This backup is cut off or damaged. Download or copy it again.",
    newerVersion: "This backup is from a newer version of Berapa. Update the app, then try again.",
    invalidField:
      "This backup has an invalid value at {{fieldPath}}. Use a copy that wasn’t edited.",
  },
} as const;
