import type { EventInput } from "@foyer/contract/events";

export interface SampleEvent {
  fields: Omit<EventInput, "startsAt" | "endsAt" | "salesOpenAt" | "salesCloseAt">;
  coverHue: number;
  /** Days from today. */
  startDayOffset: number;
  salesOpenDayOffset: number;
  startTime: string;
  durationHours: number;
  soldCount?: number;
  checkedInCount?: number;
}

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    fields: {
      title: "Quiz Night",
      description:
        "Eight rounds, teams of up to six and a blind test to finish. Come alone and we will find you a table.",
      place: "The Foyer",
      capacity: 60,
      priceMember: 200,
      priceRegular: 400,
    },
    coverHue: 205,
    startDayOffset: 0,
    salesOpenDayOffset: -14,
    startTime: "20:00",
    durationHours: 5,
    soldCount: 44,
    checkedInCount: 27,
  },
  {
    fields: {
      title: "Members' Brunch",
      description:
        "Pancakes, fruit and coffee with the board. Tell us what you would like to see next term.",
      place: "Cafeteria terrace",
      capacity: 30,
      priceMember: 300,
      priceRegular: 300,
      membersOnly: true,
    },
    coverHue: 25,
    startDayOffset: 4,
    salesOpenDayOffset: -3,
    startTime: "11:00",
    durationHours: 2,
    soldCount: 6,
  },
  {
    fields: {
      title: "Short Film Evening",
      description:
        "Ten films made by students this year, then a vote for the audience prize. Free, but seats are limited.",
      place: "Lecture Hall B",
      capacity: 180,
      priceMember: 0,
      priceRegular: 0,
    },
    coverHue: 335,
    startDayOffset: 8,
    salesOpenDayOffset: -2,
    startTime: "19:00",
    durationHours: 3,
    soldCount: 12,
  },
  {
    fields: {
      title: "Annual Gala",
      description:
        "Two rooms, three DJs and the big band. The cloakroom is included. Bring your student card.\n\nYou can buy tickets for up to three guests.",
      place: "Main Hall",
      capacity: 150,
      priceMember: 500,
      priceRegular: 800,
      maxTicketsPerUser: 4,
    },
    coverHue: 265,
    startDayOffset: 15,
    salesOpenDayOffset: -18,
    startTime: "21:00",
    durationHours: 6,
    soldCount: 141,
  },
  {
    fields: {
      title: "Mountain Day",
      description: "Coach, lift pass and a hot lunch are included. The coach leaves on time.",
      place: "North car park",
      capacity: 18,
      priceMember: 3900,
      priceRegular: 4900,
    },
    coverHue: 185,
    startDayOffset: 30,
    salesOpenDayOffset: -1,
    startTime: "06:30",
    durationHours: 14,
    soldCount: 18,
  },
  {
    fields: {
      title: "Campus Festival",
      description: "Six bands, food trucks and a stand for every association.",
      place: "Central lawn",
      capacity: 1200,
      priceMember: 1200,
      priceRegular: 1800,
      maxTicketsPerUser: 2,
    },
    coverHue: 130,
    startDayOffset: 52,
    salesOpenDayOffset: 6,
    startTime: "16:00",
    durationHours: 9,
  },
  {
    fields: {
      title: "End-of-Year Boat Party",
      description: "Boarding closes at 21:15.",
      place: "River quay",
      capacity: 220,
      priceMember: 1500,
      priceRegular: 2200,
      status: "draft",
    },
    coverHue: 230,
    startDayOffset: 80,
    salesOpenDayOffset: 50,
    startTime: "21:00",
    durationHours: 5,
  },
  {
    fields: {
      title: "Welcome Party",
      description: "Meet your year, the associations and the new board.",
      place: "Main Hall",
      capacity: 80,
      priceMember: 300,
      priceRegular: 500,
      maxTicketsPerUser: 2,
    },
    coverHue: 300,
    startDayOffset: -12,
    salesOpenDayOffset: -30,
    startTime: "21:00",
    durationHours: 5,
    soldCount: 40,
    checkedInCount: 36,
  },
];
