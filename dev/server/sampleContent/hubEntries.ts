import type { HubEntryInput } from "@foyer/contract/hubEntries";

export interface SampleHubEntry extends HubEntryInput {
  /** Latitude and longitude relative to `MAP_CENTER`, in degrees. */
  offset?: [number, number];
  coverHue?: number;
  coupon?: { code: string; value: number; scope: "shop" | "events"; membersOnly?: boolean };
}

export const SAMPLE_HUB_ENTRIES: SampleHubEntry[] = [
  {
    section: "place",
    title: "Main Hall",
    body: "Building A. Galas, concerts and the general assembly. Step-free entrance on the east side.",
    offset: [0, 0],
  },
  {
    section: "place",
    title: "Library",
    body: "Open 8:00 to 22:00 on weekdays and 10:00 to 18:00 on Saturdays. Group rooms are on the second floor.",
    offset: [0.0016, -0.0017],
  },
  {
    section: "place",
    title: "Cafeteria",
    body: "Lunch from 11:30 to 14:00, dinner from 18:30 to 20:00. The menus are in the calendar.",
    offset: [-0.0013, 0.0016],
  },
  {
    section: "place",
    title: "Sports Centre",
    body: "Gym, climbing wall and two indoor courts. Bring your student card.",
    offset: [0.0027, 0.0014],
  },
  {
    section: "place",
    title: "Health Centre",
    body: "Nurses see you without an appointment every morning.",
    contact: "04 65 71 20 14",
    offset: [-0.0026, -0.0012],
  },
  {
    section: "place",
    title: "Union House",
    body: "The board's desk, the shop counter and the best sofas on campus. Collect your orders here from 10:00 to 18:00.",
    offset: [-0.0008, -0.0019],
    featured: true,
    coverHue: 265,
  },
  {
    section: "housing",
    title: "Room in a flat of four",
    body: "12 m² room with three third-year students, two tram stops from campus. Bills and internet included. Free from next month.",
    rent: 39_500,
    contact: "flatshare@rentals.example",
    coverHue: 20,
  },
  {
    section: "housing",
    title: "Two-room flat with a balcony",
    body: "41 m² on the fourth floor with a lift, near the market. Suits a couple or two friends. Bike storage in the courtyard.",
    rent: 76_000,
    contact: "agency@rentals.example",
    coverHue: 200,
  },
  {
    section: "housing",
    title: "Furnished studio by the park",
    body: "19 m² with a kitchenette, ten minutes on foot from the Library. Eligible for housing benefit. One month's deposit.",
    rent: 52_000,
    contact: "owner@rentals.example",
    featured: true,
    coverHue: 150,
  },
  {
    section: "partner",
    title: "Boulangerie des Tilleuls",
    body: "Sandwich, drink and dessert for €5.50 with your student card. The bakery also funds a discount in the union shop.",
    contact: "12 rue des Tilleuls",
    coverHue: 35,
    coupon: { code: "TILLEULS10", value: 10, scope: "shop" },
  },
  {
    section: "partner",
    title: "Roue Libre bike workshop",
    body: "A free check-up every term, and 20% off parts with your membership card.",
    contact: "04 65 71 38 02",
    coverHue: 110,
  },
  {
    section: "partner",
    title: "Cinéma Le Belvédère",
    body: "Members pay €5 from Monday to Thursday. The cinema also sponsors a discount on your next union event.",
    contact: "3 place du Belvédère",
    featured: true,
    coverHue: 330,
    coupon: { code: "BELVEDERE15", value: 15, scope: "events", membersOnly: true },
  },
  {
    section: "support",
    title: "Money worries",
    body: "The emergency fund can cover rent or groceries within a week. Ask the board: your request stays private, and we help with the forms.",
  },
  {
    section: "support",
    title: "Stress and mental health",
    body: "A psychologist sees students for free on Tuesdays and Thursdays at the Health Centre. You need no referral.",
    contact: "04 65 71 20 14",
  },
  {
    section: "support",
    title: "Harassment or discrimination",
    body: "Two trained board members listen in confidence and go with you to the school's officer if you wish. Nothing happens without your consent.",
  },
  {
    section: "support",
    title: "Arriving from abroad",
    body: "Residence permit, bank account, health insurance: come to the welcome desk at Union House on Wednesdays from 12:00 to 14:00.",
  },
];
