export const settings = {
  sync: {
    section: "Sync",
    switch: "Sync with iCloud",
    switchDescription: "One map on your iPhone and iPad",
    status: "Status",
    on: "On",
    off: "Off",
    unavailable: "Unavailable",
    unavailableHelp:
      "Lindes can’t reach your iCloud. Check that you are signed in and that iCloud Drive is on. Everything is still saved on this device.",
    needsAppUpdate: "Another device has a newer version of Lindes. Update the app here to receive its visits.",
    lastSync: "Last synced {{time}}",
    neverSynced: "Not synced yet",
    syncNow: "Sync now",
    syncing: "Syncing…",
  },
  backupSection: "Backup and spreadsheets",
  photos: {
    section: "Photos",
    scan: "Run photo scan",
    lastScan: "Last scan: {{time}}",
    neverScanned: "Find the places in your photos",
  },
  about: {
    section: "About",
    privacy: "Private by design",
    privacyStatement:
      "No account, no ads, no analytics. Your visits stay on this device and in your own iCloud. Lindes goes online only for the Wikipedia articles that you open and the Apple Maps layer.",
  },
  deleteAll: {
    action: "Delete all data",
    title: "Delete all data?",
    message_zero:
      "This deletes everything that Lindes has saved. Your photo library isn’t changed. This can’t be undone.",
    message_one:
      "This deletes your visit, with its date, note and attached photos. Your photo library isn’t changed. This can’t be undone.",
    message_other:
      "This deletes your {{count, integer}} visits, with their dates, notes and attached photos. Your photo library isn’t changed. This can’t be undone.",
    reach: {
      on: "Sync is on, so your visits are also deleted from iCloud and your other devices.",
      unavailable: "When iCloud is available again, these visits will also be deleted from your other devices.",
      off: "Sync is off. If you turn it on later, these visits will also be deleted from your other devices.",
    },
    keyword: "DELETE",
    prompt: "Type {{keyword}} to confirm",
    confirm: "Delete",
    done: "All data deleted",
    failed: "Some data couldn’t be deleted. Try again.",
  },
  attributions: {
    introduction: "Lindes is built on open data. These are its sources and their licences.",
    boundaries: {
      title: "Boundaries",
      source: "Instituto Geográfico Nacional. The lines can be about 40 m off on the ground.",
    },
    entities: { title: "Towns, villages and hamlets", source: "Instituto Geográfico Nacional." },
    statistics: {
      title: "Names, population and postal codes",
      source: "Instituto Nacional de Estadística, compiled by territorios-es (MIT licence).",
    },
    wikidata: {
      title: "Alternative names and article titles",
      source: "Instituto Nacional de Estadística and Wikidata.",
    },
    wikipedia: {
      title: "Articles",
      source:
        "Summaries are by the contributors of the Spanish Wikipedia. Each image has its own licence, linked below it.",
    },
  },
};
