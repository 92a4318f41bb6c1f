import { carpoolRoutes } from "@foyer/contract/carpools";
import { couponRoutes } from "@foyer/contract/coupons";
import { hubEntryRoutes } from "@foyer/contract/hubEntries";
import { supportRequestRoutes } from "@foyer/contract/supportRequests";
import { SAMPLE_HUB_ENTRIES } from "./hubEntries.ts";
import type { SampleHubEntry } from "./hubEntries.ts";
import { drawCoverImage } from "./images.ts";
import { getRelativeInstant } from "./sampleContext.ts";
import type { SampleContext } from "./sampleContext.ts";

const SAMPLE_CARPOOLS = [
  {
    kind: "offer",
    from: "North car park",
    to: "Grenoble",
    dayOffset: 1,
    time: "17:30",
    seats: 3,
    riderCount: 1,
  },
  {
    kind: "offer",
    from: "Union House",
    to: "Annecy",
    dayOffset: 2,
    time: "09:00",
    seats: 2,
    riderCount: 2,
  },
  {
    kind: "offer",
    from: "Main Hall",
    to: "Paris, Porte d'Orléans",
    dayOffset: 8,
    time: "14:15",
    seats: 4,
    riderCount: 0,
  },
  {
    kind: "request",
    from: "Campus",
    to: "Saint-Exupéry airport",
    dayOffset: 3,
    time: "06:00",
    seats: 1,
    riderCount: 0,
  },
  {
    kind: "request",
    from: "Clermont-Ferrand",
    to: "Campus",
    dayOffset: 10,
    time: "18:00",
    seats: 2,
    riderCount: 1,
  },
] as const;

const SAMPLE_OPEN_REQUESTS = [
  {
    topic: "Starting a chess club",
    message: "Six of us would like to start one. What do we need to become an association?",
  },
  {
    topic: "Wheelchair access at the gala",
    message: "Is the upstairs room reachable by lift during the evening?",
  },
];

function addDegrees(degrees: number, offset: number): number {
  return Number((degrees + offset).toFixed(6));
}

async function loadHubEntry(
  { context, staff }: SampleContext,
  { offset, coverHue, coupon, ...input }: SampleHubEntry,
): Promise<void> {
  const center = context.config.MAP_CENTER;
  const coordinates = center &&
    offset && { lat: addDegrees(center.lat, offset[0]), lng: addDegrees(center.lng, offset[1]) };
  const coverFileId = coverHue
    ? await staff.uploadFile(await drawCoverImage(coverHue, 800, 450))
    : null;
  const entry = await staff.callRoute(hubEntryRoutes.create, {
    body: { ...input, ...coordinates, coverFileId },
  });
  if (!coupon) return;
  await staff.callRoute(couponRoutes.create, {
    body: {
      ...coupon,
      kind: "percent",
      maxUses: 300,
      expiresAt: getRelativeInstant(context, 90, "23:59"),
      partnerId: entry.id,
      isListed: true,
    },
  });
}

async function loadCarpools({ context, students }: SampleContext): Promise<void> {
  for (const [index, { dayOffset, time, riderCount, ...input }] of SAMPLE_CARPOOLS.entries()) {
    const [author, ...riders] = students.slice(index, index + 1 + riderCount);
    const body = { ...input, departAt: getRelativeInstant(context, dayOffset, time) };
    const params = await author?.callRoute(carpoolRoutes.create, { body });
    for (const rider of riders) await rider.callRoute(carpoolRoutes.join, { params });
  }
}

async function loadSupportRequests({ member, staff, students }: SampleContext): Promise<void> {
  const params = await member.callRoute(supportRequestRoutes.create, {
    body: {
      topic: "Lost jacket",
      message: "I left a green jacket in the cloakroom at the last party. Did anyone find it?",
    },
  });
  await staff.callRoute(supportRequestRoutes.update, {
    params,
    body: { answer: "We have it! Come to the desk at Union House any day before 18:00." },
  });
  for (const [index, body] of SAMPLE_OPEN_REQUESTS.entries()) {
    await students[index]?.callRoute(supportRequestRoutes.create, { body });
  }
}

export async function loadSampleHub(sample: SampleContext): Promise<void> {
  for (const entry of SAMPLE_HUB_ENTRIES) await loadHubEntry(sample, entry);
  await loadCarpools(sample);
  await loadSupportRequests(sample);
}
