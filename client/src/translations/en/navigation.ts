export const navigation = {
  tabs: { Feed: "Feed", Events: "Events", Shop: "Shop", Calendar: "Calendar", More: "More" },
  more: {
    studies: "{{programme}} · year {{year}}",
    card: "Card",
    wallet: "Wallet",
    ticketCount_one: "{{count}} ticket",
    ticketCount_other: "{{count}} tickets",
    media: "Media",
    hub: "Hub",
    board: "Board",
    scanner: "Scanner",
    reportCount_one: "{{count}} report",
    reportCount_other: "{{count}} reports",
    settings: "Settings",
  },
  console: {
    title: "Console",
    groups: {
      inbox: "To handle",
      events: "Ticketing",
      shop: "Shop",
      content: "Publishing",
      hub: "Campus hub",
      admin: "Administration",
    },
  },
  requestErrors: {
    offline: "You're offline",
    timeout: "The server is taking too long. Try again.",
    cancelled: "Cancelled",
  },
} as const;
