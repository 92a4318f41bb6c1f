import type { RouteRequest } from "@foyer/contract/core/route";
import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import { buildYouTubeUrl } from "@foyer/contract/youtube";
import { signImageUrl } from "@foyer/server/controllers/files/urls";
import { drawCoverImage } from "./images.ts";
import { SAMPLE_ARTICLES } from "./media/articles.ts";
import { SAMPLE_EPISODES } from "./media/episodes.ts";
import { drawLandscapeImage } from "./media/illustrations.ts";
import { generateMagazinePdf } from "./media/magazine.ts";
import { generateMusicWav } from "./media/music.ts";
import { getRelativeInstant } from "./sampleContext.ts";
import type { SampleContext } from "./sampleContext.ts";

const MAGAZINES = [
  { title: "No. 14: The winter issue", dayOffset: -5, pageCount: 16, hue: 230, featured: true },
  { title: "No. 13: Back to school", dayOffset: -96, pageCount: 11, hue: 5 },
  { title: "No. 12: The summer issue", dayOffset: -205, pageCount: 6, hue: 160 },
];

/** The Blender Foundation's open films, which anyone may embed. */
const VIDEOS = [
  {
    title: "Film club: Spring",
    videoId: "WhWc3b3KhnY",
    durationSec: 464,
    dayOffset: -4,
    hue: 275,
    featured: true,
  },
  {
    title: "Film club: Sintel",
    videoId: "eRsGyueVLvQ",
    durationSec: 888,
    dayOffset: -34,
    hue: 345,
  },
  {
    title: "Film club: Big Buck Bunny",
    videoId: "aqz-KE-bpKQ",
    durationSec: 635,
    dayOffset: -65,
    hue: 130,
  },
];

type ItemFields = RouteRequest<typeof mediaItemRoutes.create>["body"] & { dayOffset: number };

export async function loadSampleMedia({ context, staff }: SampleContext): Promise<void> {
  async function publishItem({ dayOffset, ...fields }: ItemFields): Promise<void> {
    const publishedAt = getRelativeInstant(context, dayOffset, "12:00");
    await staff.callRoute(mediaItemRoutes.create, { body: { ...fields, publishedAt } });
  }

  await Promise.all([
    ...SAMPLE_ARTICLES.map(async ({ hue, writeBody, ...fields }) => {
      const imageFileId = await staff.uploadFile(await drawLandscapeImage(hue + 25));
      await publishItem({
        ...fields,
        type: "article",
        body: writeBody(signImageUrl(context, imageFileId, "full")),
        coverFileId: await staff.uploadFile(await drawLandscapeImage(hue)),
      });
    }),
    ...SAMPLE_EPISODES.map(async ({ hue, durationSec, notes, ...fields }, index) =>
      publishItem({
        ...fields,
        type: "podcast",
        body: notes,
        coverFileId: await staff.uploadFile(await drawCoverImage(hue, 1000, 1000)),
        fileId: await staff.uploadFile(generateMusicWav(durationSec, 55 + 2 * index)),
      }),
    ),
    ...MAGAZINES.map(async (magazine) =>
      publishItem({
        ...magazine,
        type: "magazine",
        fileId: await staff.uploadFile(await generateMagazinePdf(magazine)),
      }),
    ),
    ...VIDEOS.map(async ({ hue, videoId, ...fields }) =>
      publishItem({
        ...fields,
        type: "video",
        body: "The short that opened our monthly screening: an open film by the Blender Foundation.",
        videoUrl: buildYouTubeUrl(videoId),
        coverFileId: await staff.uploadFile(await drawCoverImage(hue)),
      }),
    ),
    publishItem({
      type: "article",
      title: "Board elections: how to stand",
      dayOffset: 6,
      body: "Nominations open today. Any member can stand: bring a list of five names and one page of plans to the union office by the end of the month.",
    }),
  ]);
}
